import {replaceEqualDeep} from '@tanstack/react-query';

import {isCountedLog, type ActivityLog} from '../domain/activityLog';
import type {StudentData, StudentSnapshot, Wallet} from '../domain/studentData';
import type {ResponseBody} from '../services/apiTypes';

type UploadResponse = ResponseBody<'POST /sync/logs'>;
type DownloadResponse = ResponseBody<'GET /sync/state'>;
type LogResult = Pick<
  ActivityLog,
  'syncState' | 'coinsAwarded' | 'rejectReason' | 'voidReason' | 'deletedAt'
>;

/** Stores `wallet` unless the stored one is as new or belongs to another season. */
export function mergeWallet(data: StudentData, wallet: Wallet): StudentData {
  const {snapshot} = data;
  const isNewer =
    snapshot?.wallet.seasonId === wallet.seasonId &&
    wallet.revision > snapshot.wallet.revision;
  return isNewer ? {...data, snapshot: {...snapshot, wallet}} : data;
}

/** The checklist item explains `daily_limit`, which costs the student no coins. */
function hasUnreadRejection(localLog: ActivityLog, result: LogResult): boolean {
  const isNewRejection =
    isCountedLog(localLog) &&
    result.syncState === 'rejected' &&
    result.rejectReason !== 'daily_limit';
  return localLog.hasUnreadRejection || isNewRejection;
}

/** `unsentDeletedAt` is a local undo that the server has not seen. It stays queued. */
function resolveLogState(result: LogResult, unsentDeletedAt: string | null) {
  return {
    syncState: result.syncState,
    coinsAwarded: result.coinsAwarded,
    rejectReason: result.rejectReason,
    voidReason: result.voidReason,
    deletedAt: result.deletedAt ?? unsentDeletedAt,
    isQueued: result.deletedAt === null && unsentDeletedAt !== null,
  };
}

export function mergeUpload(
  data: StudentData,
  sentLogs: ActivityLog[],
  response: UploadResponse,
): StudentData {
  const resultsById = new Map(response.logs.map(result => [result.id, result]));
  const sentUndoIds = new Set(
    sentLogs.filter(log => log.deletedAt !== null).map(log => log.id),
  );
  const logs = data.logs.map(log => {
    const result = resultsById.get(log.id);
    if (!result) {
      return log;
    }
    return {
      ...log,
      ...resolveLogState(
        result,
        sentUndoIds.has(log.id) ? null : log.deletedAt,
      ),
      hasUnreadRejection: hasUnreadRejection(log, result),
      undoRejectReason: result.undoRejectReason,
    };
  });
  return mergeWallet({...data, logs}, response.wallet);
}

function mergeDownloadedLogs(
  localLogs: ActivityLog[],
  serverLogs: DownloadResponse['logs'],
): ActivityLog[] {
  if (serverLogs.length === 0) {
    return localLogs;
  }
  const logsById = new Map(localLogs.map(log => [log.id, log]));
  for (const serverLog of serverLogs) {
    const {id, typeCode, activityDate, clientTime, quantity, note} = serverLog;
    const localLog = logsById.get(id);
    const log: ActivityLog = {
      id,
      typeCode,
      activityDate,
      clientTime,
      quantity,
      note,
      hasUnreadRejection:
        localLog !== undefined && hasUnreadRejection(localLog, serverLog),
      undoRejectReason: localLog?.undoRejectReason ?? null,
      ...resolveLogState(
        serverLog,
        localLog?.isQueued ? localLog.deletedAt : null,
      ),
    };
    logsById.set(id, replaceEqualDeep(localLog, log));
  }
  return [...logsById.values()];
}

/** Returns the local logs that a download of the whole season is merged into. */
function prepareForCompleteDownload(
  {snapshot, logs}: StudentData,
  seasonId: string,
): ActivityLog[] {
  if (snapshot?.season.id !== seasonId) {
    return logs.filter(log => log.isQueued);
  }
  // The server was restored from a backup. A log that it lost stays pending and is sent again.
  return logs.map(log =>
    isCountedLog(log) ? {...log, syncState: 'pending', isQueued: true} : log,
  );
}

/**
 * The downloaded wallet replaces `walletAtRequest` whatever their revisions,
 * since revisions decrease when the server is restored from a backup. A wallet
 * that was stored during the request is kept if it is newer.
 */
export function mergeDownload(
  data: StudentData,
  walletAtRequest: Wallet | undefined,
  response: DownloadResponse,
): StudentData {
  const {wallet, cursor} = response;
  const referenceData = response.referenceData ?? data.snapshot;
  if (!referenceData) {
    throw new Error('referenceData is null in the first download');
  }
  const {season, timeZone, activityTypes, prayerSettings, scores} =
    referenceData;
  const snapshot: StudentSnapshot = {
    season,
    timeZone,
    activityTypes,
    prayerSettings,
    wallet,
    scores,
    cursor,
  };
  const localLogs = response.isComplete
    ? prepareForCompleteDownload(data, season.id)
    : data.logs;
  const merged = {
    // Unchanged parts keep their identity, so that their components do not re-render.
    snapshot: replaceEqualDeep(data.snapshot, snapshot),
    logs: mergeDownloadedLogs(localLogs, response.logs),
  };
  const localWallet = data.snapshot?.wallet;
  return localWallet && localWallet !== walletAtRequest
    ? mergeWallet(merged, localWallet)
    : merged;
}
