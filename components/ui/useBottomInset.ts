import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that keeps content above the home bar: 0 where the tab bar already does. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : bottom;
}
