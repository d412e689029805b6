import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from './useKeyboardOpen';

/** Room to leave for the home bar: none when the tab bar or the keyboard already covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const aboveKeyboard = useKeyboardOpen();
  return aboveTabBar || aboveKeyboard ? 0 : bottom;
}
