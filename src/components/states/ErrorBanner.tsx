import {useTranslation} from 'react-i18next';
import {Danger} from '../../constants/icons';
import {translateError} from '../../i18n/errors';
import {isRetryableError} from '../../services/ApiError';
import {Banner} from '../base/Banner';

type ErrorBannerProps = {
  error: Error | null;
  /** Offered only when repeating the request can succeed. */
  onRetry?: () => void;
};

export function ErrorBanner({error, onRetry}: ErrorBannerProps) {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  const action =
    onRetry && isRetryableError(error)
      ? {label: t('common.retry'), onPress: onRetry}
      : undefined;
  return (
    <Banner
      tone="error"
      icon={Danger}
      message={translateError(error)}
      action={action}
    />
  );
}
