import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {ErrorBanner} from '../../../components/states/ErrorBanner';
import {shadows} from '../../../constants/theme';
import {useBottomInset} from '../../../hooks/useBottomInset';

/** Keeps a step's action, and the error that it caused, visible under a long list. */
export function StepFooter({
  error,
  children,
}: PropsWithChildren<{error: Error | null}>) {
  const paddingBottom = useBottomInset();
  return (
    <View
      className="gap-3 rounded-t-4xl bg-card px-5 pt-4"
      style={[shadows.floating, {paddingBottom}]}>
      <ErrorBanner error={error} />
      {children}
    </View>
  );
}
