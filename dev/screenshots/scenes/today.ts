import {listSeasonDates} from '../../../src/domain/season';
import type {Schemas} from '../../../src/services/apiTypes';
import type {en} from '../../../translations/en';
import {buildActivityType} from '../../inMemoryApi/activityTypes';
import {createSyncState} from '../../inMemoryApi/handlers/sync';
import {
  addServerLog,
  voidServerLog,
  type Ledger,
} from '../../inMemoryApi/ledger';
import type {Scene} from '../support/captureScene';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

const DAY_12 = '2027-02-19';
const FULL_HEIGHT = 1250;

function pressActivity(
  {page, t}: SceneContext,
  code: keyof typeof en.today.activityNames,
) {
  return page
    .getByRole('button', {name: `${t(`today.activityNames.${code}`)},`})
    .click();
}

function addLogs(ledger: Ledger, activityDate: string, typeCodes: string[]) {
  return typeCodes.map(typeCode =>
    addServerLog(ledger, {
      typeCode,
      activityDate,
      quantity: typeCode === 'quran' ? 20 : null,
    }),
  );
}

/** Defines a scene at `localTime`, in a Ramadan that starts on 2027-02-08 and has only the logs that `editLedger` adds. */
function defineDatedScene(
  name: string,
  localTime: string,
  {editLedger, ...scene}: Scene & {editLedger?: (ledger: Ledger) => void} = {},
) {
  defineScene(`today-${name}`, {
    login: 'student',
    ...scene,
    prepare: async ({page, editResponses}) => {
      const ledger = createSyncState();
      editLedger?.(ledger);
      const {wallet, logs, ...referenceData} = ledger;
      await page.clock.setSystemTime(new Date(localTime));
      await editResponses<Schemas['SyncState']>('/sync/state', state => ({
        ...state,
        serverTime: new Date(localTime).toISOString(),
        referenceData: state.referenceData && {
          ...state.referenceData,
          ...referenceData,
        },
        wallet,
        logs,
      }));
    },
  });
}

defineScreenScenes('today', {login: 'student', apiPath: '/sync/state'});

defineScene('today-empty', {login: 'newStudent', height: FULL_HEIGHT});

defineScene('today-offlineWithoutData', {
  login: 'student',
  prepare: ({stallRequests}) => stallRequests('/sync/state'),
  open: ({goOffline}) => goOffline(),
});

defineScene('today-wrongClock', {
  login: 'student',
  prepare: ({page}) => page.clock.setSystemTime(Date.now() - 2 * 86_400_000),
});

defineScene('today-syncFailed', {
  login: 'newStudent',
  prepare: ({failRequests}) => failRequests('/sync/logs'),
  open: context => pressActivity(context, 'fajr'),
});

defineScene('today-rejectionsSheet', {
  login: 'newStudent',
  prepare: ({page}) =>
    page.route('/api/sync/logs', route => {
      const ledger = createSyncState();
      const log = addServerLog(ledger, route.request().postDataJSON().logs[0]);
      voidServerLog(ledger, log, 'Logged before the prayer time');
      return route.fulfill({
        json: {logs: [{...log, undoRejectReason: null}], wallet: ledger.wallet},
      });
    }),
  open: async context => {
    await pressActivity(context, 'maghrib');
    await context.pressButton(context.t('today.unreadRejections.open'));
  },
});

defineScene('today-pagesSheet', {
  login: 'newStudent',
  open: async context => {
    await pressActivity(context, 'quran');
    await context.pressButton(context.t('today.pageCount', {count: 20}));
  },
});

defineScene('today-fastSheet', {
  login: 'newStudent',
  open: context => pressActivity(context, 'fast'),
});

defineScene('today-charitySheet', {
  login: 'newStudent',
  open: context => pressActivity(context, 'charity'),
});

defineScene('today-streakHelp', {
  login: 'newStudent',
  open: ({pressButton, t}) => pressButton(t('today.streak.length', {count: 0})),
});

defineDatedScene('lastNightSheet', `${DAY_12}T00:40`, {
  open: context => pressActivity(context, 'isha'),
});

defineDatedScene('pending', `${DAY_12}T17:00`, {
  height: FULL_HEIGHT,
  editLedger: ledger => addLogs(ledger, DAY_12, ['fajr', 'quran', 'charity']),
  open: async context => {
    await context.waitUntilLoaded();
    await context.goOffline();
    for (const code of ['dhuhr', 'asr', 'taraweeh', 'dhikr', 'fast'] as const) {
      await pressActivity(context, code);
    }
    await context.pressButton(context.t('today.fastSheet.yes'));
  },
});

defineDatedScene('rejected', `${DAY_12}T12:05`, {
  height: FULL_HEIGHT,
  editLedger: ledger => {
    addLogs(ledger, DAY_12, [
      'fajr',
      'fajr',
      'quran',
      ...Array(4).fill('dhikr'),
    ]);
    const fastLog = addServerLog(ledger, {
      typeCode: 'fast',
      activityDate: DAY_12,
    });
    voidServerLog(ledger, fastLog, 'Please log your fast after iftar');
    ledger.activityTypes.push(
      buildActivityType(
        'custom',
        'Tahajjud in the school mosque before Fajr',
        15,
      ),
    );
  },
});

defineDatedScene('beforeRamadan', '2027-02-03T15:00');

defineDatedScene('eid', '2027-03-10T09:00', {
  editLedger: ledger =>
    listSeasonDates(ledger.season).forEach(date =>
      addLogs(ledger, date, [
        'fajr',
        'dhuhr',
        'maghrib',
        'quran',
        'fast',
        'charity',
      ]),
    ),
});
