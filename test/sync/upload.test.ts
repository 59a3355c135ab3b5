import {PRAYERS} from '../../src/domain/prayerTimes';
import {listSeasonDates} from '../../src/domain/season';
import {
  selectPendingCoins,
  selectUnsyncedCount,
} from '../../src/store/studentStore';
import {
  addServerLogs,
  createPhone,
  createSyncedPhone,
  delayNextResponse,
  loseNextUploadResponse,
  setLocalTime,
  TODAY,
} from '../support/syncFixtures';

test('logs made offline on day 2 count for day 2 when they sync on day 5', async () => {
  const {api, phone} = await createSyncedPhone();
  setLocalTime('2027-02-09');
  api.failure = 'offline';
  for (const prayer of ['fajr', 'dhuhr', 'asr']) {
    await phone.addLog(prayer, '2027-02-09');
  }
  await jest.advanceTimersByTimeAsync(0);

  setLocalTime('2027-02-12');
  api.failure = null;
  await phone.engine.requestSync();

  expect(api.state.sync.logs.map(log => log.ramadanDay)).toEqual([2, 2, 2]);
  expect(phone.getBalance()).toBe(30);
});

test('a log is paid once when its response is lost and the app restarts', async () => {
  const {api, phone} = await createSyncedPhone();
  loseNextUploadResponse(api);
  await phone.addLog('charity');
  await jest.advanceTimersByTimeAsync(0);

  const restartedPhone = await createPhone(phone.database);
  await restartedPhone.engine.requestSync();

  expect(api.listRequests('POST /sync/logs')).toHaveLength(2);
  expect(restartedPhone.getState().logs).toMatchObject([{syncState: 'synced'}]);
  expect(restartedPhone.getBalance()).toBe(10);
});

test('a long outbox is sent in order, in batches of at most 100', async () => {
  const {api, phone} = await createSyncedPhone();
  api.failure = 'offline';
  const expectedIds = [];
  for (const date of listSeasonDates(api.state.sync.season)) {
    setLocalTime(date);
    for (const prayer of PRAYERS) {
      expectedIds.push(await phone.addLog(prayer, date));
    }
  }

  api.failure = null;
  await phone.engine.requestSync();

  const batches = api
    .listRequests('POST /sync/logs')
    .map(({body}) => body.logs.map(log => log.id));
  expect(batches).toEqual([expectedIds.slice(0, 100), expectedIds.slice(100)]);
});

test('a rejected log does not block the logs after it', async () => {
  const {api, phone} = await createSyncedPhone();
  addServerLogs(api, TODAY, ['fajr']);

  await phone.addLog('fajr');
  await phone.addLog('dhuhr');
  await phone.engine.requestSync();

  expect(phone.getState().logs.slice(0, 2)).toMatchObject([
    {syncState: 'rejected', rejectReason: 'daily_limit', coinsAwarded: 0},
    {syncState: 'synced', coinsAwarded: 10},
  ]);
});

test('a log made during an upload is sent after that upload', async () => {
  const {api, phone} = await createSyncedPhone();
  const sendResponse = delayNextResponse(api, 'POST /sync/logs');
  await phone.addLog('fajr');
  await jest.advanceTimersByTimeAsync(0);
  await phone.addLog('dhuhr');
  await jest.advanceTimersByTimeAsync(0);
  expect(api.listRequests('POST /sync/logs')).toHaveLength(1);

  sendResponse();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getBalance()).toBe(20);
  expect(selectPendingCoins(phone.getState())).toBe(0);
});

test('two simultaneous taps on a prayer store one log', async () => {
  const {phone} = await createSyncedPhone();

  await Promise.allSettled([phone.addLog('fajr'), phone.addLog('fajr')]);

  expect(phone.getState().logs).toHaveLength(1);
});

test('a note loses the characters that the server cannot store', async () => {
  const {api, phone} = await createSyncedPhone();
  await phone.engine.addLog({
    typeCode: 'charity',
    activityDate: TODAY,
    note: ' dates\0 🌙\ud83c',
  });
  await phone.engine.requestSync();

  expect(api.state.sync.logs).toMatchObject([{note: 'dates 🌙'}]);
});

test('no log is sent after the replica is closed', async () => {
  const {api, phone} = await createSyncedPhone();
  api.failure = 'offline';
  await phone.addLog('fajr');
  await jest.advanceTimersByTimeAsync(0);

  phone.replica.close();
  api.failure = null;
  await phone.engine.requestSync();

  expect(api.listRequests('POST /sync/logs')).toEqual([]);
});

test('an unsynced log is in the outbox of its owner only', async () => {
  const {api, phone} = await createSyncedPhone();
  api.failure = 'offline';
  await phone.addLog('fajr');
  phone.replica.close();

  const sibling = await createPhone(phone.database, 'student-sibling');
  const owner = await createPhone(phone.database);

  expect(sibling.getState()).toMatchObject({snapshot: null, logs: []});
  expect(selectUnsyncedCount(owner.getState())).toBe(1);
});
