import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastOutlet } from './ToastOutlet';
import { ToastProvider } from './ToastProvider';
import { useToast } from './useToast';

function ToastWrapper({ children }) {
  return (
    <ToastProvider>
      {children}
      <ToastOutlet isAboveFooter />
    </ToastProvider>
  );
}

async function renderToast(toast) {
  const { result } = await renderHook(useToast, { wrapper: ToastWrapper });
  await act(() => result.current.showToast(toast));
  return result.current;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('announces the message', async () => {
  await renderToast({ message: 'Answer cleared' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Answer cleared');
});

test('hides after four seconds', async () => {
  await renderToast({ message: 'Photo deleted' });

  await act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Photo deleted')).toBeNull();
});

test('a replacement gets its full duration', async () => {
  const { showToast } = await renderToast({ message: 'First' });
  await act(() => jest.advanceTimersByTime(3000));

  await act(() => showToast({ message: 'Second' }));
  await act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByRole('alert')).toHaveTextContent('Second');
});

test('the action runs and hides the toast', async () => {
  const onPress = jest.fn();
  await renderToast({ message: 'Answer cleared', action: { label: 'Undo', onPress } });

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Answer cleared')).toBeNull();
});
