import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

async function openPrayerTimes({pressButton, t}: SceneContext) {
  await pressButton(t('common.settings'));
  await pressButton(t('settings.schools.title'));
  await pressButton(t('settings.schools.prayerTimes'));
}

function definePrayerTimesScene(
  state: string,
  login: 'admin' | 'newAdmin',
  interact?: (context: SceneContext) => Promise<unknown>,
) {
  defineScene(`prayerTimes-${state}`, {
    login,
    height: 1150,
    open: async context => {
      await openPrayerTimes(context);
      await interact?.(context);
    },
  });
}

function enterCoordinates({page, t}: SceneContext, coordinates: string) {
  return page.getByLabel(t('prayerTimes.coordinates')).fill(coordinates);
}

defineScreenScenes('prayerTimes', {
  login: 'admin',
  apiPath: /prayer-settings$/,
  height: 1000,
  open: openPrayerTimes,
});

definePrayerTimesScene('empty', 'newAdmin');

definePrayerTimesScene('invalid', 'newAdmin', ({pressButton, t}) =>
  pressButton(t('prayerTimes.save')),
);

definePrayerTimesScene('polar', 'newAdmin', context =>
  enterCoordinates(context, '-84.5, 15.63'),
);

definePrayerTimesScene('methods', 'admin', ({pressButton, t}) =>
  pressButton(t('prayerTimes.method')),
);

definePrayerTimesScene('remove', 'admin', ({pressButton, t}) =>
  pressButton(t('prayerTimes.remove')),
);

definePrayerTimesScene(
  'saveError',
  'admin',
  async ({failRequests, page, pressButton, t}) => {
    await page.getByLabel(t('prayerTimes.coordinates')).waitFor();
    await failRequests(/prayer-settings$/);
    await pressButton(t('prayerTimes.save'));
  },
);
