import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useIsOnline} from './useIsOnline';
import {useTheme} from './useTheme';

/** Returns a `refreshControl` that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      // An offline refetch is paused, and its promise stays pending until reconnect.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
      colors={[colors.focus]}
      tintColor={colors.muted}
      progressBackgroundColor={colors.raised}
    />
  );
}
