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
  /**
   * The rejections that still matter: every void, one `daily_limit` while the
   * limit is reached, and any other until the student logs the type again.
   */
  rejectedLogs: ActivityLog[];
}

/** `logs` are the undeleted logs of `activityType` on `date`, in insertion order. */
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
  const overLimitLog = logs.find(log => log.rejectReason === 'daily_limit');
  return {
    rule,
    countedLogs,
    totals: sumLogs(countedLogs),
    pendingTotals: sumLogs(
      countedLogs.filter(log => log.syncState === 'pending'),
    ),
    isComplete,
    rejectedLogs: logs
      .filter(log => log.syncState === 'rejected')
      .filter(log =>
        log.rejectReason === 'daily_limit'
          ? isComplete && log === overLimitLog
          : log.voidReason !== null || log === logs.at(-1),
      ),
  };
}
