import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useRefreshControl} from '../../hooks/useRefreshControl';

type ScreenScrollViewProps = PropsWithChildren<{
  onRefresh?: () => Promise<unknown>;
}>;

/** Page content with gutters and pull to refresh, which scrolls clear of the tab bar. */
export function ScreenScrollView({onRefresh, children}: ScreenScrollViewProps) {
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom}}>
      <View className="gap-3 px-5 py-3.5">{children}</View>
    </ScrollView>
  );
}
