import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

import {isCountedLog} from '../../src/domain/activityLog';
import {getAwardRule, isAvailableOn} from '../../src/domain/activityType';
import {calculateCoinAward} from '../../src/domain/coinAward';
import type {LogDraft} from '../../src/domain/logEdits';
import {getRamadanDay} from '../../src/domain/season';
import {getUndoDeadline} from '../../src/domain/undoWindow';
import type {Schemas} from '../../src/services/apiTypes';

/** `revision` is the wallet's revision at the log's last change. */
type StoredLog = Schemas['ActivityLog'] & {revision: number};

/** The server's data for one student. */
export type Ledger = Omit<Schemas['ReferenceData'], 'profile'> & {
  wallet: Schemas['Wallet'];
  logs: StoredLog[];
};

function changeLog(
  {wallet}: Ledger,
  log: StoredLog,
  changes: Partial<StoredLog> & {coinsAwarded: number},
): void {
  wallet.clubCoins += changes.coinsAwarded - log.coinsAwarded;
  wallet.revision += 1;
  Object.assign(log, changes, {revision: wallet.revision});
  log.syncState = log.rejectReason ? 'rejected' : 'synced';
}

function calculateAward(
  ledger: Ledger,
  {typeCode, activityDate, quantity}: StoredLog,
): Pick<StoredLog, 'coinsAwarded' | 'rejectReason'> {
  const activityType = ledger.activityTypes.find(({code}) => code === typeCode);
  if (getRamadanDay(ledger.season, activityDate) === null) {
    return {coinsAwarded: 0, rejectReason: 'invalid_day'};
  }
  if (!activityType || !isAvailableOn(activityType, activityDate)) {
    return {coinsAwarded: 0, rejectReason: 'unknown_type'};
  }
  const earlierAwards = ledger.logs
    .filter(
      log => log.typeCode === typeCode && log.activityDate === activityDate,
    )
    .filter(isCountedLog)
    .map(log => log.coinsAwarded);
  return calculateCoinAward(
    getAwardRule(activityType, activityDate),
    earlierAwards,
    quantity,
  );
}

/** Stores a log, as if another phone had sent it. `clientTime` defaults to noon. */
export function addServerLog(
  ledger: Ledger,
  upload: Pick<LogDraft, 'typeCode' | 'activityDate'> &
    Partial<Schemas['LogUpload']>,
): StoredLog {
  const log: StoredLog = {
    id: `log-${ledger.wallet.revision}`,
    clientTime: formatISO(parseISO(`${upload.activityDate}T12:00`)),
    quantity: null,
    note: null,
    ...upload,
    receivedAt: new Date().toISOString(),
    ramadanDay: getRamadanDay(ledger.season, upload.activityDate),
    syncState: 'synced',
    coinsAwarded: 0,
    rejectReason: null,
    voidReason: null,
    deletedAt: null,
    revision: 0,
  };
  changeLog(ledger, log, calculateAward(ledger, log));
  ledger.logs.push(log);
  return log;
}

export function voidServerLog(
  ledger: Ledger,
  log: StoredLog,
  voidReason: string,
): void {
  changeLog(ledger, log, {
    coinsAwarded: 0,
    rejectReason: 'voided_by_admin',
    voidReason,
  });
}

export function applyUpload(
  ledger: Ledger,
  upload: Schemas['LogUpload'],
): Schemas['LogResult'] {
  const syncedLog = ledger.logs.find(({id}) => id === upload.id);
  const log = syncedLog ?? addServerLog(ledger, upload);
  if (upload.deletedAt && !log.deletedAt) {
    if (
      parseISO(upload.deletedAt) >
      getUndoDeadline(log.clientTime, log === syncedLog)
    ) {
      return {...log, undoRejectReason: 'undo_expired'};
    }
    if (log.coinsAwarded > ledger.wallet.clubCoins) {
      return {...log, undoRejectReason: 'coins_exchanged'};
    }
    changeLog(ledger, log, {coinsAwarded: 0, deletedAt: upload.deletedAt});
  }
  return {...log, undoRejectReason: null};
}
