import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { UiProviders } from '@/app/UiProviders';
import { Button } from '@/components/ui/Button';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/limits';

import { GuardedFooter } from './GuardedFooter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [DOUBLE_TAP_INTERVAL_MS - 1, 0],
  [DOUBLE_TAP_INTERVAL_MS, 1],
])('a tap %d ms after the mount presses the button %d times', async (delayMs, expectedCount) => {
  const handlePress = jest.fn();
  await render(
    <GuardedFooter>
      <Button label="Done" onPress={handlePress} />
    </GuardedFooter>,
    { wrapper: UiProviders },
  );

  await act(() => jest.advanceTimersByTime(delayMs));
  await fireEvent.press(screen.getByRole('button'));

  expect(handlePress).toHaveBeenCalledTimes(expectedCount);
});
