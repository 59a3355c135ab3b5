import {isCountedLog, type ActivityLog} from './activityLog';
import {getAwardRule, type ActivityType} from './activityType';
import {isDailyLimitReached, type AwardRule} from './coinAward';
import type {LocalDate} from './localDate';
import {sumLogs, type LogTotals} from './monthRecord';

/** The state of one activity type on one date. */
export interface ChecklistItem {
  rule: AwardRule;
  countedLogs: ActivityLog[];
  totals: LogTotals;
  pendingTotals: LogTotals;
  isComplete: boolean;
  /** Every voided log, and the latest rejected log. */
  rejectedLogs: ActivityLog[];
}

/** `logs` are the logs of `activityType` on `date`, in insertion order. */
export function buildChecklistItem(
  activityType: ActivityType,
  date: LocalDate,
  logs: ActivityLog[],
): ChecklistItem {
  const rule = getAwardRule(activityType, date);
  const countedLogs = logs.filter(isCountedLog);
  const isComplete = isDailyLimitReached(
    rule,
    countedLogs.map(log => log.coinsAwarded),
  );
  const rejectedLogs = logs.filter(
    log => log.syncState === 'rejected' && log.deletedAt === null,
  );
  return {
    rule,
    countedLogs,
    totals: sumLogs(countedLogs),
    pendingTotals: sumLogs(
      countedLogs.filter(log => log.syncState === 'pending'),
    ),
    isComplete,
    rejectedLogs: rejectedLogs.filter(
      log => log.voidReason !== null || log === rejectedLogs.at(-1),
    ),
  };
}
