import fc from 'fast-check';

import type {InMemoryApi} from '../../dev/inMemoryApi/InMemoryApi';
import type {ActivityLog} from '../../src/domain/activityLog';
import {LogEditError} from '../../src/domain/logEdits';
import {
  selectCountedLogs,
  selectUnsyncedCount,
} from '../../src/store/studentStore';
import {
  createNetworkError,
  createPhone,
  createSyncedPhone,
  interceptRequests,
  TODAY,
} from '../support/syncFixtures';

const STEP_DURATION_MS = 1000;
const LATENCY_MS = 2500;

const faultArbitrary = fc.constantFrom(
  'none',
  'dropRequest',
  'loseResponse',
  'delayResponse',
  'deliverAfterTimeout',
);

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom('log', 'log', 'undo', 'sync', 'restart'),
  typeCode: fc.constantFrom('fajr', 'charity', 'quran'),
});

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies one of `faults` to each request, until they are used up. */
function injectFaults(
  api: InMemoryApi,
  faults: ValueOf<typeof faultArbitrary>[],
) {
  async function applyFault(handleRequest: () => object) {
    const fault = faults.shift();
    if (fault === 'deliverAfterTimeout') {
      setTimeout(handleRequest, LATENCY_MS);
    }
    if (fault === 'dropRequest' || fault === 'deliverAfterTimeout') {
      throw createNetworkError();
    }
    const response = handleRequest();
    if (fault === 'loseResponse') {
      throw createNetworkError();
    }
    if (fault === 'delayResponse') {
      await new Promise<void>(resolve => setTimeout(resolve, LATENCY_MS));
    }
    return response;
  }
  interceptRequests(api, 'POST /sync/logs', applyFault);
  interceptRequests(api, 'GET /sync/state', applyFault);
}

async function runScenario(
  steps: ValueOf<typeof stepArbitrary>[],
  faults: ValueOf<typeof faultArbitrary>[],
) {
  const {api, phone: firstPhone} = await createSyncedPhone();
  const phones = [firstPhone, await createPhone()];
  const syncPhones = () =>
    Promise.all(phones.map(({engine}) => engine.requestSync()));
  await syncPhones();
  const remainingFaults = [...faults];
  injectFaults(api, remainingFaults);
  const isUndoneById: Record<string, boolean> = {};

  for (const {phoneIndex, action, typeCode} of steps) {
    const phone = phones[phoneIndex]!;
    const lastLog = selectCountedLogs(phone.getState()).at(-1);
    if (action === 'log') {
      await phone.engine
        .addLog({typeCode, activityDate: TODAY, quantity: 20})
        .catch(error => expect(error).toBeInstanceOf(LogEditError));
      phone.getState().logs.forEach(({id}) => (isUndoneById[id] ??= false));
    } else if (action === 'undo' && lastLog) {
      await phone.engine.undoLog(lastLog.id);
      isUndoneById[lastLog.id] = true;
    } else if (action === 'restart') {
      phone.replica.close();
      phones[phoneIndex] = await createPhone(phone.database);
    } else {
      phone.engine.requestSync();
    }
    await jest.advanceTimersByTimeAsync(STEP_DURATION_MS);
  }

  remainingFaults.length = 0;
  await jest.runAllTimersAsync();
  // The first round empties both outboxes, and the second downloads the other phone's logs.
  await syncPhones();
  await syncPhones();
  return {server: api.state.sync, phones, isUndoneById};
}

function indexOutcomes(
  logs: Pick<ActivityLog, 'id' | 'syncState' | 'coinsAwarded' | 'deletedAt'>[],
) {
  return Object.fromEntries(
    logs.map(({id, syncState, coinsAwarded, deletedAt}) => [
      id,
      {syncState, coinsAwarded, deletedAt},
    ]),
  );
}

function assertAfterFaults(
  checkResult: (result: Awaited<ReturnType<typeof runScenario>>) => void,
) {
  const size = {maxLength: 30, size: 'max'} as const;
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, size),
      fc.array(faultArbitrary, size),
      async (steps, faults) => checkResult(await runScenario(steps, faults)),
    ),
    {seed: 1448, numRuns: 25},
  );
}

test('two phones converge on the state of the server', () =>
  assertAfterFaults(({server, phones}) => {
    for (const state of phones.map(phone => phone.getState())) {
      expect(indexOutcomes(state.logs)).toEqual(indexOutcomes(server.logs));
      expect(state.snapshot?.wallet).toEqual(server.wallet);
      expect(selectUnsyncedCount(state)).toBe(0);
    }
  }));

test('every log and every undo reaches the server', () =>
  assertAfterFaults(({server, isUndoneById}) => {
    expect(
      Object.fromEntries(
        server.logs.map(log => [log.id, log.deletedAt !== null]),
      ),
    ).toEqual(isUndoneById);
  }));
