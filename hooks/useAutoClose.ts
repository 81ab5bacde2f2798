import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the caller's screen. It waits for focus, because going back removes the top screen. */
export function useAutoClose(shouldClose: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (shouldClose && isFocused) navigation.goBack();
  }, [shouldClose, isFocused, navigation]);
}
