import {
  selectCountedLogs,
  selectPendingCoins,
} from '../../src/store/studentStore';
import {
  createSyncedPhone,
  delayNextResponse,
  loseNextUploadResponse,
  setLocalTime,
  TODAY,
} from '../support/syncFixtures';

test('an undo frees the daily limit for a log in the same batch', async () => {
  const {api, phone} = await createSyncedPhone();
  const firstId = await phone.addLog('fajr');
  await phone.engine.requestSync();
  api.failure = 'offline';

  await phone.engine.undoLog(firstId);
  const secondId = await phone.addLog('fajr');
  api.failure = null;
  await phone.engine.requestSync();

  expect(selectCountedLogs(phone.getState())).toMatchObject([
    {id: secondId, syncState: 'synced'},
  ]);
});

test('an unsynced undo of a synced log is a pending deduction', async () => {
  const {api, phone} = await createSyncedPhone();
  const logId = await phone.addLog('fajr');
  await phone.engine.requestSync();
  api.failure = 'offline';

  await phone.engine.undoLog(logId);

  expect(selectPendingCoins(phone.getState())).toBe(-10);
});

test.each(['POST /sync/logs', 'GET /sync/state'] as const)(
  'an undo made while %s is in flight reaches the server',
  async endpoint => {
    const {api, phone} = await createSyncedPhone();
    const sendResponse = delayNextResponse(api, endpoint);
    setLocalTime(TODAY, '16:00');
    const logId = await phone.addLog('fajr');
    await jest.advanceTimersByTimeAsync(0);

    await phone.engine.undoLog(logId);
    sendResponse();
    await jest.advanceTimersByTimeAsync(0);

    expect(api.state.sync.logs).toMatchObject([
      {deletedAt: expect.any(String)},
    ]);
    expect(selectCountedLogs(phone.getState())).toEqual([]);
  },
);

test('a log that never reached the server can be undone hours later', async () => {
  const {api, phone} = await createSyncedPhone();
  api.failure = 'offline';
  const logId = await phone.addLog('fajr');
  await jest.advanceTimersByTimeAsync(0);

  setLocalTime(TODAY, '20:00');
  await phone.engine.undoLog(logId);
  api.failure = null;
  await phone.engine.requestSync();

  expect(selectCountedLogs(phone.getState())).toEqual([]);
  expect(phone.getBalance()).toBe(0);
});

test('a late undo is refused when the server had already stored the log', async () => {
  const {api, phone} = await createSyncedPhone();
  loseNextUploadResponse(api);
  const logId = await phone.addLog('fajr');
  await jest.advanceTimersByTimeAsync(0);

  setLocalTime(TODAY, '20:00');
  await phone.engine.undoLog(logId);
  await phone.engine.requestSync();

  expect(phone.listeners.onUndoRejected).toHaveBeenCalledWith('undo_expired');
  expect(selectCountedLogs(phone.getState())).toMatchObject([
    {id: logId, isQueued: false},
  ]);
});

test('the phone refuses to undo a synced log after 10 minutes', async () => {
  const {phone} = await createSyncedPhone();
  const logId = await phone.addLog('fajr');
  await phone.engine.requestSync();

  setLocalTime(TODAY, '15:11');

  await expect(phone.engine.undoLog(logId)).rejects.toMatchObject({
    reason: 'undo_expired',
  });
});
