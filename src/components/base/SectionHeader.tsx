import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

/** A section's title, with `children` at the end of the line. */
export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <AppText role="heading" variant="heading" className="shrink">
        {title}
      </AppText>
      {children}
    </View>
  );
}
