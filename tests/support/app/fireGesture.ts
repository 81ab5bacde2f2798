import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Runs a whole gesture, which is activated with `startEvent` and ends with `endEvent`. */
export function fireGesture(testId: string, startEvent: object, endEvent = startEvent) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.ACTIVE, ...startEvent },
      { state: State.ACTIVE, ...endEvent },
      { state: State.END, ...endEvent },
    ]),
  );
}
