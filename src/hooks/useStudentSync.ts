import {useEffect} from 'react';

import {i18n} from '../i18n';
import {notifyError} from '../services/toast';
import {updateProfile} from '../store/accountStore';
import {startStudentSync} from '../sync/studentSync';
import {useDependencies} from './useDependencies';
import {useSession} from './useSession';

/** Keeps useStudentStore loaded and synced while the calling component is mounted. */
export function useStudentSync(): void {
  const {database} = useDependencies();
  const profileId = useSession().profile.id;

  useEffect(
    () =>
      startStudentSync(database, profileId, {
        onProfileDownloaded: updateProfile,
        onUndoRejected: reason =>
          notifyError(i18n.t(`today.refusals.${reason}`)),
      }),
    [database, profileId],
  );
}
