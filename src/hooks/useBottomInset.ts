import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that a screen leaves for the home indicator: none when the tab bar already covers it. */
export function useBottomInset(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return hasTabBar ? 0 : insets.bottom;
}
