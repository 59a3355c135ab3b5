import {createSyncState} from '../../dev/inMemoryApi/handlers/sync';
import {
  addFullMonthOfLogs,
  addServerLogs,
  createPhone,
  createSyncedPhone,
  delayNextResponse,
  interceptRequests,
  TODAY,
} from '../support/syncFixtures';

test('a second phone downloads the logs and the wallet', async () => {
  const {phone} = await createSyncedPhone();
  await phone.addLog('fajr');
  await phone.engine.requestSync();

  const secondPhone = await createPhone();
  await secondPhone.engine.requestSync();

  expect(secondPhone.getState()).toEqual(phone.getState());
});

test('a routine sync downloads only the logs that changed', async () => {
  const {api, phone} = await createSyncedPhone();
  addFullMonthOfLogs(api);
  await phone.engine.requestSync();
  const expectedLogs = addServerLogs(api, TODAY, ['dhikr']);
  const recordResponse = jest.fn(handleRequest => handleRequest());
  interceptRequests(api, 'GET /sync/state', recordResponse);

  await phone.engine.requestSync();

  expect(recordResponse).toHaveLastReturnedWith(
    expect.objectContaining({logs: expectedLogs}),
  );
});

test('a sync without changes writes nothing', async () => {
  const {phone} = await createSyncedPhone();
  const executeTransaction = jest.spyOn(phone.database, 'executeTransaction');

  await phone.engine.requestSync();

  expect(executeTransaction).not.toHaveBeenCalled();
});

test('a tap right after a download only uploads', async () => {
  const {api, phone} = await createSyncedPhone();

  await phone.addLog('fajr');
  await jest.advanceTimersByTimeAsync(0);

  expect(api.listRequests('POST /sync/logs')).toHaveLength(1);
  expect(api.listRequests('GET /sync/state')).toHaveLength(1);
});

test.each(['POST /sync/logs', 'GET /sync/state'] as const)(
  'a late response to %s does not overwrite the wallet of an exchange',
  async endpoint => {
    const {api, phone} = await createSyncedPhone();
    const sendResponse = delayNextResponse(api, endpoint);
    await phone.addLog('fajr');
    phone.engine.requestSync();
    await jest.advanceTimersByTimeAsync(0);
    const {wallet} = api.state.sync;

    await phone.engine.storeWallet({
      ...wallet,
      clubCoins: 0,
      revision: wallet.revision + 1,
    });
    api.failure = 'offline';
    sendResponse();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getBalance()).toBe(0);
  },
);

test('a new season replaces the logs and the wallet', async () => {
  const {api, phone} = await createSyncedPhone();
  await phone.addLog('fajr');
  await phone.engine.requestSync();
  const season = {
    id: 'season-1449',
    hijriYear: 1449,
    startDate: '2028-01-28',
    dayCount: 30,
  };
  const wallet = {...createSyncState().wallet, seasonId: season.id};
  Object.assign(api.state.sync, {season, wallet, logs: []});

  await phone.engine.requestSync();

  const restartedPhone = await createPhone(phone.database);
  expect(restartedPhone.getState()).toMatchObject({
    snapshot: {season, wallet},
    logs: [],
  });
});

test('a log that the server lost in a restore is sent again', async () => {
  const {api, phone} = await createSyncedPhone();
  const logId = await phone.addLog('fajr');
  await phone.engine.requestSync();
  api.state.sync = createSyncState();

  await phone.engine.requestSync();
  await phone.engine.requestSync();

  expect(api.state.sync.logs).toMatchObject([{id: logId, coinsAwarded: 10}]);
  expect(phone.getBalance()).toBe(10);
});
