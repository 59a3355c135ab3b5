import {countLogsByDate, isCountedLog} from '../../../src/domain/activityLog';
import {toLocalDate} from '../../../src/domain/localDate';
import {calculateStreak} from '../../../src/domain/streak';
import {buildDefaultActivityTypes} from '../activityTypes';
import {applyUpload, type Ledger} from '../ledger';
import type {Handlers} from '../types';
import {getCaller} from './account';

export function createSyncState(): Ledger {
  const season = {
    id: 'season-1448',
    hijriYear: 1448,
    startDate: '2027-02-08',
    dayCount: 30,
  };
  return {
    season,
    timeZone: 'UTC',
    activityTypes: buildDefaultActivityTypes(),
    prayerSettings: null,
    scores: [],
    wallet: {
      seasonId: season.id,
      clubId: 1,
      clubCoins: 0,
      skillCoins: '0.0000',
      revision: 0,
    },
    logs: [],
  };
}

export const syncHandlers: Handlers = {
  'POST /sync/logs': ({body, token}, state) => {
    getCaller(state, token);
    const logs = body.logs.map(upload => applyUpload(state.sync, upload));
    return {logs, wallet: {...state.sync.wallet}};
  },
  'GET /me/dashboard': ({token}, state) => {
    getCaller(state, token);
    const {season, logs, wallet, scores} = state.sync;
    return {
      streak: calculateStreak(
        season,
        countLogsByDate(logs),
        toLocalDate(new Date()),
      ),
      totalActivities: logs.filter(isCountedLog).length,
      wallet,
      scores,
    };
  },
  'GET /sync/state': ({query, token}, state) => {
    const {wallet, logs, ...referenceData} = state.sync;
    const [seasonId, revision] = query.cursor?.split('.') ?? [];
    const isComplete =
      seasonId !== wallet.seasonId || Number(revision) > wallet.revision;
    return {
      serverTime: new Date().toISOString(),
      cursor: `${wallet.seasonId}.${wallet.revision}`,
      isComplete,
      referenceData: {...referenceData, profile: getCaller(state, token)},
      wallet: {...wallet},
      logs: logs
        .filter(log => isComplete || log.revision > Number(revision))
        .map(log => ({...log})),
    };
  },
};
