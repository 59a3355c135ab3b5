import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../../components/base/Banner';
import {CloudCross} from '../../../constants/icons';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {ApiError} from '../../../services/ApiError';
import {
  selectUnsyncedCount,
  useStudentStore,
} from '../../../store/studentStore';
import {requestSync} from '../../../sync/studentSync';

/** Shown with an empty outbox too, so that the first offline tap does not shift the checklist. */
export function SyncBanner() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const syncError = useStudentStore(state => state.syncError);
  const count = useStudentStore(selectUnsyncedCount);
  if (isOnline && !syncError) {
    return null;
  }
  const isUnreachable =
    syncError instanceof ApiError && syncError.status === null;
  const cause = !isOnline || isUnreachable ? 'offline' : 'failed';
  return (
    <View className="px-5 pb-1 pt-3">
      <Banner
        icon={CloudCross}
        message={
          count > 0
            ? t(`today.sync.${cause}WithEntries`, {count})
            : t(`today.sync.${cause}`)
        }
        action={
          isOnline
            ? {label: t('common.retry'), onPress: requestSync}
            : undefined
        }
      />
    </View>
  );
}
