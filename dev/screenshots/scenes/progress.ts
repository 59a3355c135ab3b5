import {addCalendarDays} from '../../../src/domain/localDate';
import type {ResponseBody, Schemas} from '../../../src/services/apiTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

type Progress = Schemas['Progress'];
type Logs = ResponseBody<'GET /students/{studentId}/logs'>;

const LOGS_PATH = /^\/students\/.+\/logs$/;
const EMPTY_LIST = {studentCount: 0, firstPage: {items: [], nextCursor: null}};
const LOG_OVERRIDES: Partial<Schemas['ReviewedLog']>[] = [
  {lateDayCount: 4},
  {
    syncState: 'rejected',
    rejectReason: 'voided_by_admin',
    coinsAwarded: 0,
    voidReason: 'Logged on the wrong day',
    voidedByName: 'Khadija Yusuf',
    voidedAt: new Date().toISOString(),
  },
];

function openProgress({openTab}: SceneContext) {
  return openTab('Progress');
}

async function openDashboard(context: SceneContext) {
  await openProgress(context);
  await context.pressButton(
    context.t('progress.inactive.lastLoggedDay', {day: 11}),
  );
}

async function openEntries(context: SceneContext) {
  await openDashboard(context);
  await context.pressButton(context.t('progress.student.reviewEntries'));
}

function defineProgressScene(
  name: string,
  getOverrides: (progress: Progress) => Partial<Progress>,
) {
  defineScene(`progress-${name}`, {
    login: 'admin',
    prepare: ({editResponses}) =>
      editResponses<Progress>('/progress', progress => ({
        ...progress,
        ...getOverrides(progress),
      })),
    open: openProgress,
    height: 1100,
  });
}

defineScreenScenes('progress', {
  login: 'admin',
  apiPath: '/progress',
  open: openProgress,
});
defineScene('progress-empty', {login: 'newAdmin', open: openProgress});
defineProgressScene('none-inactive', ({dailySeries}) => ({
  dailySeries: dailySeries.slice(0, 2),
  participation: dailySeries[1],
  inactive: {oneDay: EMPTY_LIST, threeDays: EMPTY_LIST},
}));
defineProgressScene('before-ramadan', ({season}) => ({
  today: addCalendarDays(season.startDate, -5),
  participation: null,
  dailySeries: [],
  inactive: null,
}));
defineProgressScene('after-ramadan', ({season, dailySeries}) => ({
  today: addCalendarDays(season.startDate, 31),
  participation: null,
  dailySeries: [...dailySeries, ...dailySeries, ...dailySeries]
    .slice(0, 30)
    .map((day, index) => ({...day, ramadanDay: index + 1})),
  inactive: null,
}));

defineScreenScenes('student-dashboard', {
  login: 'admin',
  apiPath: /^\/students\/.+\/dashboard$/,
  open: openDashboard,
});

defineScreenScenes('student-entries', {
  login: 'admin',
  apiPath: LOGS_PATH,
  prepare: ({editResponses}) =>
    editResponses<Logs>(LOGS_PATH, ({items}) => ({
      items: items.map((log, index) => ({...log, ...LOG_OVERRIDES[index]})),
    })),
  open: openEntries,
});
defineScene('student-entries-empty', {
  login: 'admin',
  prepare: ({editResponses}) =>
    editResponses<Logs>(LOGS_PATH, () => ({items: []})),
  open: openEntries,
});
defineScene('student-entries-void', {
  login: 'admin',
  open: async context => {
    await openEntries(context);
    await context.pressButton(context.t('progress.void.action'));
  },
});
