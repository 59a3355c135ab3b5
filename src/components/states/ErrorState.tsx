import {useTranslation} from 'react-i18next';
import {Danger, Refresh} from '../../constants/icons';
import {translateError} from '../../i18n/errors';
import {Button} from '../base/Button';
import {EmptyState} from './EmptyState';

type ErrorStateProps = {error: unknown; onRetry: () => void};

export function ErrorState({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      badge={Danger}
      title={t('common.loadFailed')}
      message={translateError(error)}>
      <Button icon={Refresh} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
