import {v4 as createUuid} from 'uuid';

import type {ActivityLog, UndoRejectReason} from '../domain/activityLog';
import {
  appendLog,
  markLogUndone,
  markRejectionsRead,
  type LogDraft,
} from '../domain/logEdits';
import type {Wallet} from '../domain/studentData';
import type {Schemas} from '../services/apiTypes';
import {
  downloadState,
  MAX_UPLOAD_LOG_COUNT,
  uploadLogs,
} from '../services/sync';
import type {LocalReplica} from './LocalReplica';
import {mergeDownload, mergeUpload, mergeWallet} from './mergeResponses';

/** Taps within this time of a download only upload, to reduce the load at iftar. */
const DOWNLOAD_THROTTLE_MS = 60_000;

export interface SyncListeners {
  onProfileDownloaded: (profile: Schemas['Profile']) => void;
  onUndoRejected: (reason: UndoRejectReason) => void;
}

/** Applies the student's edits to `replica`, and syncs it with one request at a time. */
export class SyncEngine {
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private isDownloadDue = false;
  private lastDownloadTimeMs = 0;

  constructor(
    private readonly replica: LocalReplica,
    private readonly listeners: SyncListeners,
  ) {}

  /** Resolves when the log is stored on the phone, before any request. */
  async addLog(draft: LogDraft): Promise<void> {
    await this.replica.updateData(data =>
      appendLog(data, createUuid(), draft, new Date()),
    );
    this.syncAfterEdit();
  }

  /** Resolves when the undo is stored on the phone, before any request. */
  async undoLog(id: string): Promise<void> {
    await this.replica.updateData(data => markLogUndone(data, id, new Date()));
    this.syncAfterEdit();
  }

  dismissRejections(): Promise<void> {
    return this.replica.updateData(markRejectionsRead);
  }

  /** Never rejects: a failed write is retried as a sync, which downloads the wallet. */
  async storeWallet(wallet: Wallet): Promise<void> {
    try {
      await this.replica.updateData(data => mergeWallet(data, wallet));
    } catch (syncError) {
      this.replica.publishState({syncError});
    }
  }

  /** Uploads the outbox, then downloads. Never rejects: a failure becomes `syncError`. */
  requestSync(): Promise<void> {
    this.isDownloadDue = true;
    return this.enqueueRun();
  }

  private syncAfterEdit(): void {
    this.isDownloadDue ||=
      Date.now() - this.lastDownloadTimeMs > DOWNLOAD_THROTTLE_MS;
    this.enqueueRun();
  }

  /** Requests that arrive during a run share one following run. */
  private enqueueRun(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => {
        this.isRunQueued = false;
        return this.runSync();
      });
    }
    return this.lastRun;
  }

  private async runSync(): Promise<void> {
    try {
      await this.flushOutbox();
      if (this.isDownloadDue) {
        this.isDownloadDue = false;
        await this.downloadChanges();
      }
      this.replica.publishState({syncError: null});
    } catch (syncError) {
      this.isDownloadDue = true;
      // The device's clock may have been corrected since the offset was measured.
      this.replica.publishState({syncError, clockOffsetMs: 0});
    }
  }

  private async flushOutbox(): Promise<void> {
    while (true) {
      const {logs} = await this.replica.readData();
      const batch = logs
        .filter(log => log.isQueued)
        .slice(0, MAX_UPLOAD_LOG_COUNT);
      if (batch.length === 0) {
        return;
      }
      await this.uploadBatch(batch);
    }
  }

  private async uploadBatch(batch: ActivityLog[]): Promise<void> {
    const response = await uploadLogs(batch);
    await this.replica.updateData(data => mergeUpload(data, batch, response));
    for (const {rejectReason, undoRejectReason} of response.logs) {
      // The phone accepted this log, so a rejection means that its data is out of date.
      this.isDownloadDue ||= rejectReason !== null;
      if (undoRejectReason) {
        this.listeners.onUndoRejected(undoRejectReason);
      }
    }
  }

  private async downloadChanges(): Promise<void> {
    const {snapshot} = await this.replica.readData();
    const response = await downloadState(snapshot?.cursor);
    this.lastDownloadTimeMs = Date.now();
    await this.replica.updateData(data =>
      mergeDownload(data, snapshot?.wallet, response),
    );
    this.replica.publishState({
      clockOffsetMs: Date.parse(response.serverTime) - this.lastDownloadTimeMs,
    });
    if (response.referenceData) {
      this.listeners.onProfileDownloaded(response.referenceData.profile);
    }
  }
}
