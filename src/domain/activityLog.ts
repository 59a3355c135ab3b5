import type {LocalDate} from './localDate';
import {getUndoDeadline} from './undoWindow';

export const MAX_NOTE_LENGTH = 200;

export type RejectReason =
  | 'daily_limit'
  | 'invalid_day'
  | 'invalid_quantity'
  | 'unknown_type'
  | 'id_conflict'
  | 'season_closed'
  | 'voided_by_admin';

export type UndoRejectReason = 'coins_exchanged' | 'undo_expired';

export interface ActivityLog {
  id: string;
  typeCode: string;
  activityDate: LocalDate;
  /** ISO 8601, with the device's UTC offset at the time of the tap. */
  clientTime: string;
  quantity: number | null;
  note: string | null;
  /** An estimate while `syncState` is pending. */
  coinsAwarded: number;
  syncState: 'pending' | 'synced' | 'rejected';
  rejectReason: RejectReason | null;
  voidReason: string | null;
  /** True from a rejection or a void until the student has read its reason. */
  hasUnreadRejection: boolean;
  deletedAt: string | null;
  undoRejectReason: UndoRejectReason | null;
  /** True until the server has answered the log's creation, and again its undo. */
  isQueued: boolean;
}

/** A pending log counts until the server rejects it. */
export function isCountedLog(
  log: Pick<ActivityLog, 'syncState' | 'deletedAt'>,
): boolean {
  return log.syncState !== 'rejected' && log.deletedAt === null;
}

export function canUndoLog(log: ActivityLog, now: Date): boolean {
  return (
    isCountedLog(log) &&
    now <= getUndoDeadline(log.clientTime, log.syncState === 'synced')
  );
}

export function countLogsByDate(
  logs: Pick<ActivityLog, 'activityDate' | 'syncState' | 'deletedAt'>[],
): Partial<Record<LocalDate, number>> {
  const logCountByDate: Partial<Record<LocalDate, number>> = {};
  for (const {activityDate} of logs.filter(isCountedLog)) {
    logCountByDate[activityDate] = (logCountByDate[activityDate] ?? 0) + 1;
  }
  return logCountByDate;
}

/** Returns the expected change of the balance once the queued `logs` have synced. */
export function sumPendingCoins(logs: ActivityLog[]): number {
  let pendingCoins = 0;
  for (const log of logs.filter(({isQueued}) => isQueued)) {
    const expectedCoins = isCountedLog(log) ? log.coinsAwarded : 0;
    const creditedCoins = log.syncState === 'synced' ? log.coinsAwarded : 0;
    pendingCoins += expectedCoins - creditedCoins;
  }
  return pendingCoins;
}
