import {formatISO} from 'date-fns/formatISO';

import {canUndoLog, isCountedLog, type ActivityLog} from './activityLog';
import {getAwardRule, isAvailableOn} from './activityType';
import {calculateCoinAward} from './coinAward';
import {toLocalDate, type LocalDate} from './localDate';
import {isLoggableDate} from './season';
import type {StudentData} from './studentData';

/** NUL and unpaired surrogates, which the server cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export interface LogDraft {
  typeCode: string;
  activityDate: LocalDate;
  quantity?: number;
  note?: string;
}

type LogEditRefusal =
  | 'daily_limit'
  | 'invalid_day'
  | 'invalid_quantity'
  | 'unknown_type'
  | 'undo_expired';

/** A log or an undo that the phone's own rules refuse. */
export class LogEditError extends Error {
  name = 'LogEditError';
  readonly reason: LogEditRefusal;

  constructor(reason: LogEditRefusal) {
    super(`Log edit refused with reason ${reason}`);
    this.reason = reason;
  }
}

/** Appends a pending log with its estimated award. Throws LogEditError. */
export function appendLog(
  data: StudentData,
  id: string,
  draft: LogDraft,
  now: Date,
): StudentData {
  const {snapshot, logs} = data;
  const {typeCode, activityDate, quantity = null, note = ''} = draft;
  if (
    !snapshot ||
    !isLoggableDate(snapshot.season, activityDate, toLocalDate(now))
  ) {
    throw new LogEditError('invalid_day');
  }
  const activityType = snapshot.activityTypes.find(
    ({code}) => code === typeCode,
  );
  if (!activityType || !isAvailableOn(activityType, activityDate)) {
    throw new LogEditError('unknown_type');
  }
  const earlierAwards = logs
    .filter(
      log =>
        log.typeCode === typeCode &&
        log.activityDate === activityDate &&
        isCountedLog(log),
    )
    .map(log => log.coinsAwarded);
  const {coinsAwarded, rejectReason} = calculateCoinAward(
    getAwardRule(activityType, activityDate),
    earlierAwards,
    quantity,
  );
  if (rejectReason) {
    throw new LogEditError(rejectReason);
  }
  const log: ActivityLog = {
    id,
    typeCode,
    activityDate,
    clientTime: formatISO(now),
    quantity,
    note: note.replace(UNSTORABLE_CHARACTERS, '').trim() || null,
    coinsAwarded,
    syncState: 'pending',
    rejectReason: null,
    voidReason: null,
    hasUnreadRejection: false,
    deletedAt: null,
    undoRejectReason: null,
    isQueued: true,
  };
  return {snapshot, logs: [...logs, log]};
}

/**
 * Queues the undo of a log. A pending log is kept too, because the server may
 * have stored it without the phone receiving the response. Throws LogEditError.
 */
export function markLogUndone(
  data: StudentData,
  id: string,
  now: Date,
): StudentData {
  const logs = data.logs.map(log => {
    if (log.id !== id || !isCountedLog(log)) {
      return log;
    }
    if (!canUndoLog(log, now)) {
      throw new LogEditError('undo_expired');
    }
    return {
      ...log,
      deletedAt: formatISO(now),
      undoRejectReason: null,
      isQueued: true,
    };
  });
  return {...data, logs};
}

export function markRejectionsRead(data: StudentData): StudentData {
  const logs = data.logs.map(log =>
    log.hasUnreadRejection ? {...log, hasUnreadRejection: false} : log,
  );
  return {...data, logs};
}
