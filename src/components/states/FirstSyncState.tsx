import {useState} from 'react';

import {ErrorState} from './ErrorState';
import {OfflineState} from './OfflineState';
import {Skeleton, SkeletonBlock, SkeletonRows} from './Skeleton';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useStudentStore} from '../../store/studentStore';
import {requestSync} from '../../sync/studentSync';

/** Replaces a screen's content until the phone holds the student's data. */
export function FirstSyncState() {
  const isOnline = useIsOnline();
  const isLoaded = useStudentStore(state => state.isLoaded);
  const syncError = useStudentStore(state => state.syncError);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySync() {
    setIsRetrying(true);
    await requestSync();
    setIsRetrying(false);
  }

  if (isLoaded && !isOnline) {
    return <OfflineState />;
  }
  if (syncError && !isRetrying) {
    return <ErrorState error={syncError} onRetry={retrySync} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock className="h-[170px] rounded-3xl" />
      <SkeletonBlock className="my-3 h-5 w-1/3 rounded-full" />
      <SkeletonBlock className="h-[120px] rounded-3xl" />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
