import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {ListRow} from '../../../components/lists/ListRow';
import {CloudCross, LogoutCurve} from '../../../constants/icons';
import {signOut} from '../../../store/accountStore';
import {
  selectUnsyncedCount,
  useStudentStore,
} from '../../../store/studentStore';

export function SignOutRow() {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsyncedCount = useStudentStore(selectUnsyncedCount);
  return (
    <>
      <ListRow
        isDestructive
        icon={LogoutCurve}
        title={t('common.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('me.signOutTitle')}
          message={t('me.signOutMessage')}
          confirmLabel={t('common.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}>
          {unsyncedCount > 0 && (
            <Banner
              icon={CloudCross}
              message={t('me.unsyncedEntries', {count: unsyncedCount})}
              detail={t('me.unsyncedDetail')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
