import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TAB_BAR_HEIGHT, TAB_BAR_INSET} from '../constants/theme';

/** Returns the height at the bottom of the screen that the system bar and the tab bar cover. */
export function useBottomInset(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return Math.max(bottom, TAB_BAR_INSET) + (isTabScreen ? TAB_BAR_HEIGHT : 0);
}
