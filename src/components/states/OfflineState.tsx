import {useTranslation} from 'react-i18next';
import {CloudCross} from '../../constants/icons';
import {EmptyState} from './EmptyState';

/** For a screen that is offline and has no cached data. */
export function OfflineState() {
  const {t} = useTranslation();
  return (
    <EmptyState
      badge={CloudCross}
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
    />
  );
}
