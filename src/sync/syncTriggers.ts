import {focusManager, onlineManager} from '@tanstack/react-query';
import type {StoreApi} from 'zustand';

import type {StudentState} from '../store/studentStore';

const SYNC_INTERVAL_MS = 5 * 60_000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_COUNT = 5;

/** Retries a failed sync with exponential backoff. Returns a function that stops retrying. */
function retryFailedSyncs(
  store: StoreApi<StudentState>,
  requestSync: () => void,
): () => void {
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(({syncError}, previous) => {
    if (syncError === previous.syncError) {
      return;
    }
    clearTimeout(retryTimer);
    if (syncError === null) {
      retryCount = 0;
    } else if (onlineManager.isOnline() && retryCount < MAX_RETRY_COUNT) {
      // The jitter spreads out the phones that failed together.
      const delayMs =
        FIRST_RETRY_DELAY_MS * 2 ** retryCount * (1 + Math.random());
      retryTimer = setTimeout(requestSync, delayMs);
      retryCount += 1;
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
  };
}

/**
 * Calls `requestSync` now, on reconnect, on return to the foreground, every
 * five minutes and after a failure. Returns a function that stops the triggers.
 */
export function startSyncTriggers(
  store: StoreApi<StudentState>,
  requestSync: () => void,
): () => void {
  const syncIfActive = (isActive: boolean) => {
    if (isActive) {
      requestSync();
    }
  };
  const intervalTimer = setInterval(requestSync, SYNC_INTERVAL_MS);
  const cleanups = [
    () => clearInterval(intervalTimer),
    onlineManager.subscribe(syncIfActive),
    focusManager.subscribe(syncIfActive),
    retryFailedSyncs(store, requestSync),
  ];
  requestSync();
  return () => cleanups.forEach(cleanup => cleanup());
}
