import { act } from '@testing-library/react-native';

export function createFakeLinking(initialUrl: string | null) {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener: (url: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSettings: jest.fn(async () => {}),
    emitUrl: (url: string) => act(() => listeners.forEach((listener) => listener(url))),
  };
}
