import type {Schemas} from '../../../src/services/apiTypes';
import {getPushService} from '../../tooling/getPushService';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene} from '../support/scenes';

const openMe = ({openTab}: SceneContext) => openTab('Me');

function enableDailyReminder({page, t}: SceneContext) {
  return page.getByRole('switch', {name: t('reminders.dailyReminder')}).click();
}

async function openPassword(context: SceneContext) {
  await openMe(context);
  await context.pressButton(context.t('me.password.title'));
}

async function submitPassword(context: SceneContext, password: string) {
  const {page, pressButton, t} = context;
  await openPassword(context);
  await page.getByLabel(t('me.password.newPassword')).fill(password);
  await page.getByLabel(t('me.password.confirmation')).fill('dates and water');
  await pressButton(t('me.password.save'));
}

defineScene('me-loaded', {
  login: 'student',
  height: 1000,
  open: async context => {
    await openMe(context);
    await enableDailyReminder(context);
  },
});

defineScene('me-permissionDenied', {
  login: 'student',
  open: async context => {
    await openMe(context);
    const pushService = await getPushService(context.page);
    await pushService.evaluate(fake => {
      fake.isPermissionGranted = false;
    });
    await enableDailyReminder(context);
  },
});

defineScene('me-inexactAlarms', {
  login: 'student',
  open: async context => {
    await openMe(context);
    const pushService = await getPushService(context.page);
    await pushService.evaluate(fake => {
      fake.areExactAlarmsPermitted = false;
    });
    await enableDailyReminder(context);
  },
});

defineScene('me-longNameNoCoordinates', {
  login: 'student',
  prepare: ({editResponses}) =>
    editResponses('/sync/state', (state: Schemas['SyncState']) => {
      if (state.referenceData) {
        state.referenceData.prayerSettings = null;
        Object.assign(state.referenceData.profile, {
          displayName: 'Fatimatuz Zahra Abdurrahman Al-Baghdadia',
          clubId: 4,
        });
      }
      return state;
    }),
  open: openMe,
});

defineScene('me-signOutOffline', {
  login: 'newStudent',
  open: async context => {
    const {goOffline, pressButton, stallRequests, t} = context;
    await stallRequests('/sync/logs');
    await pressButton(t('today.activityNames.fajr'));
    await goOffline();
    await openMe(context);
    await pressButton(t('common.signOut'));
  },
});

defineScene('password-empty', {login: 'student', open: openPassword});

defineScene('password-invalid', {
  login: 'student',
  open: context => submitPassword(context, 'dates'),
});

defineScene('password-error', {
  login: 'student',
  prepare: ({failRequests}) =>
    failRequests('/me/password', 409, 'password_in_use'),
  open: context => submitPassword(context, 'dates and water'),
});

defineScene('password-offline', {
  login: 'student',
  open: async context => {
    await openPassword(context);
    await context.goOffline();
  },
});
