import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

/** The root of a screen: a ScreenHeader, then its scrolling content. */
export function Screen({children}: PropsWithChildren) {
  return <View className="flex-1 bg-page">{children}</View>;
}
