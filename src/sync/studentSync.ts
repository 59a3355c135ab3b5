import type {Wallet} from '../domain/studentData';
import type {SqlDatabase} from '../platform/SqlDatabase';
import {useStudentStore} from '../store/studentStore';
import {LocalReplica} from './LocalReplica';
import {SyncEngine, type SyncListeners} from './SyncEngine';
import {startSyncTriggers} from './syncTriggers';

let activeEngine: SyncEngine | null = null;

/**
 * Loads the student's data into useStudentStore and keeps it synced. The
 * returned function stops the sync, so that no log is sent under another token.
 */
export function startStudentSync(
  database: SqlDatabase,
  profileId: string,
  listeners: SyncListeners,
): () => void {
  const replica = new LocalReplica(database, profileId, useStudentStore);
  activeEngine = new SyncEngine(replica, listeners);
  const stopTriggers = startSyncTriggers(useStudentStore, requestSync);
  return () => {
    stopTriggers();
    replica.close();
    activeEngine = null;
  };
}

export function getSyncEngine(): SyncEngine {
  if (!activeEngine) {
    throw new Error('getSyncEngine was called while no student is signed in');
  }
  return activeEngine;
}

/** Resolves when the sync has finished or failed. Does nothing after sign-out. */
export async function requestSync(): Promise<void> {
  await activeEngine?.requestSync();
}

/** Stores the wallet of a response, unless a newer one is stored. Never rejects. */
export async function storeWallet(wallet: Wallet): Promise<void> {
  await activeEngine?.storeWallet(wallet);
}
