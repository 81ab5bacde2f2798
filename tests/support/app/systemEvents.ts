import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

/** Replaces the sources of the system's events, and returns functions that emit them. */
export function mockSystemEvents() {
  const appStateListeners = captureListeners(AppState, 'change');
  const backListeners = captureListeners(BackHandler, 'hardwareBackPress');

  return {
    setAppState: (status: AppStateStatus) =>
      act(() => appStateListeners.forEach((listener) => listener(status))),
    /** Android calls the newest listener first, and stops at the one that returns true. */
    pressBackButton: () => act(() => [...backListeners].reverse().some((listener) => listener())),
  };
}

function captureListeners(emitter, eventName: string) {
  const listeners = new Set<(value?: string) => unknown>();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}
