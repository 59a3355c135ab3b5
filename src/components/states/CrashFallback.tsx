import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Danger, Refresh} from '../../constants/icons';
import {Button} from '../base/Button';
import {EmptyState} from './EmptyState';

/** The error boundary's screen. */
export function CrashFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow justify-center px-5 pb-20">
      <EmptyState
        badge={Danger}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}>
        <Button
          icon={Refresh}
          label={t('common.retry')}
          onPress={resetErrorBoundary}
        />
      </EmptyState>
    </ScrollView>
  );
}
