import {AxiosError} from 'axios';
import {createStore} from 'zustand';

import {createSqlJsDatabase} from '../../dev/fakes/createSqlJsDatabase';
import {InMemoryApi} from '../../dev/inMemoryApi/InMemoryApi';
import {addServerLog} from '../../dev/inMemoryApi/ledger';
import {studentProfile} from '../../dev/inMemoryApi/profiles';
import {listSeasonDates} from '../../src/domain/season';
import type {SqlDatabase} from '../../src/platform/SqlDatabase';
import {configureApiClient} from '../../src/services/apiClient';
import {INITIAL_STUDENT_STATE} from '../../src/store/studentStore';
import {LocalReplica} from '../../src/sync/LocalReplica';
import {SyncEngine} from '../../src/sync/SyncEngine';

/** Days 11 and 12 of the in-memory API's season. */
export const YESTERDAY = '2027-02-18';
export const TODAY = '2027-02-19';

type SyncEndpoint = 'POST /sync/logs' | 'GET /sync/state';

export function setLocalTime(date: string, time = '15:00') {
  jest.setSystemTime(new Date(`${date}T${time}`));
}

/** Starts a sync engine without triggers. Pass an earlier `database` to restart a phone. */
export async function createPhone(
  existingDatabase?: SqlDatabase,
  profileId = studentProfile.id,
) {
  const database = existingDatabase ?? (await createSqlJsDatabase());
  const store = createStore(() => INITIAL_STUDENT_STATE);
  const replica = new LocalReplica(database, profileId, store);
  const listeners = {onProfileDownloaded: jest.fn(), onUndoRejected: jest.fn()};
  const engine = new SyncEngine(replica, listeners);
  await replica.readData();
  return {
    database,
    engine,
    listeners,
    replica,
    getState: store.getState,
    getBalance: () => store.getState().snapshot?.wallet.clubCoins,
    /** Returns the id of the new log. */
    async addLog(typeCode: string, activityDate = TODAY) {
      await engine.addLog({typeCode, activityDate});
      return store.getState().logs.at(-1)!.id;
    },
  };
}

/** Returns a new server and a phone after its first download, at 15:00 on TODAY. */
export async function createSyncedPhone() {
  jest.useFakeTimers();
  setLocalTime(TODAY);
  const api = new InMemoryApi();
  configureApiClient({
    baseUrl: 'http://127.0.0.1',
    adapter: api.adapter,
    getToken: () => studentProfile.id,
    onTokenRejected: jest.fn(),
  });
  const phone = await createPhone();
  await phone.engine.requestSync();
  return {api, phone};
}

/** Replaces the handler of `endpoint`. `handleRequest` runs the replaced one. Returns a function that restores it. */
export function interceptRequests(
  api: InMemoryApi,
  endpoint: SyncEndpoint,
  intercept: (handleRequest: () => object) => unknown,
) {
  const handler = api.handlers[endpoint] as (...args: unknown[]) => object;
  Object.assign(api.handlers, {
    [endpoint]: (...args: unknown[]) => intercept(() => handler(...args)),
  });
  return () => Object.assign(api.handlers, {[endpoint]: handler});
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** The server applies the next upload, and the phone gets a network error. */
export function loseNextUploadResponse(api: InMemoryApi) {
  const restoreHandler = interceptRequests(
    api,
    'POST /sync/logs',
    handleRequest => {
      restoreHandler();
      handleRequest();
      throw createNetworkError();
    },
  );
}

/** The server applies the next request, and responds when the returned function is called. */
export function delayNextResponse(api: InMemoryApi, endpoint: SyncEndpoint) {
  let sendResponse = () => {};
  const restoreHandler = interceptRequests(api, endpoint, handleRequest => {
    restoreHandler();
    const response = handleRequest();
    return new Promise(resolve => {
      sendResponse = () => resolve(response);
    });
  });
  return () => sendResponse();
}

export function addServerLogs(
  api: InMemoryApi,
  activityDate: string,
  typeCodes = ['fajr', 'dhuhr', 'asr'],
) {
  return typeCodes.map(typeCode =>
    addServerLog(api.state.sync, {
      typeCode,
      activityDate,
      quantity: typeCode === 'quran' ? 20 : null,
    }),
  );
}

/** Logs every activity type once on each day of the season but the last. */
export function addFullMonthOfLogs(api: InMemoryApi) {
  const {season, activityTypes} = api.state.sync;
  for (const date of listSeasonDates(season).slice(0, -1)) {
    addServerLogs(
      api,
      date,
      activityTypes.map(({code}) => code),
    );
  }
}
