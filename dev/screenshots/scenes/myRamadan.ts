import {addCalendarDays} from '../../../src/domain/localDate';
import type {Schemas} from '../../../src/services/apiTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

async function openMyRamadan({openTab, page, t}: SceneContext) {
  await openTab('Me');
  await page
    .getByRole('button', {name: t('myRamadan.title')})
    .last()
    .click();
}

async function openDay(context: SceneContext) {
  await openMyRamadan(context);
  await context.pressButton(context.t('myRamadan.day', {day: 11}));
}

defineScreenScenes('myRamadan', {
  login: 'student',
  apiPath: '/sync/state',
  height: 1700,
  open: openMyRamadan,
});

defineScene('myRamadan-empty', {
  login: 'newStudent',
  height: 1250,
  open: openMyRamadan,
});

defineScene('myRamadan-lastTenNights', {
  login: 'student',
  prepare: ({editResponses}) =>
    editResponses('/sync/state', (state: Schemas['SyncState']) => {
      const season = state.referenceData?.season;
      if (season) {
        season.startDate = addCalendarDays(season.startDate, -14);
        season.dayCount = 29;
      }
      const logs = state.logs
        .filter(log => ['fajr', 'quran', 'dhikr'].includes(log.typeCode))
        .map(log => ({...log, quantity: log.quantity && 80}));
      return {...state, logs};
    }),
  open: openMyRamadan,
});

defineScene('myRamadan-day', {login: 'student', open: openDay});

defineScene('myRamadan-emptyDay', {login: 'newStudent', open: openDay});
