import {addCalendarDays} from '../../../src/domain/localDate';
import type {ResponseBody, Schemas} from '../../../src/services/apiTypes';
import {buildActivityType} from '../../inMemoryApi/activityTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

const login = 'admin';
const TODAY = '2027-02-19';
const TOMORROW = addCalendarDays(TODAY, 1);

/** Returns an `open` step that presses Settings and then each of the named buttons. */
function openFromSettings(
  listButtonNames: (t: SceneContext['t']) => string[] = () => [],
) {
  return async ({pressButton, t}: SceneContext) => {
    for (const name of [t('common.settings'), ...listButtonNames(t)]) {
      await pressButton(name);
    }
  };
}

function makeResultsFinal({editResponses}: SceneContext) {
  return editResponses<Schemas['Institution']>('/institution', institution => ({
    ...institution,
    today: addCalendarDays(institution.season.startDate, 35),
    resultsFinal: true,
  }));
}

function addEmptySchool({editResponses}: SceneContext) {
  return editResponses<ResponseBody<'GET /schools'>>('/schools', ({items}) => ({
    items: [
      ...items,
      {
        id: 'annex',
        name: 'Al-Noor Weekend Quran School, East Annex',
        studentCount: 0,
        activeStudentCount: 0,
        prayerSettings: null,
      },
    ],
  }));
}

async function addCustomTypes({editResponses}: SceneContext) {
  const isCustom = true;
  const coinValues = [
    {effectiveFrom: TODAY, coins: 15},
    {effectiveFrom: TOMORROW, coins: 25},
  ];
  await editResponses<object>('/institution', institution => ({
    ...institution,
    today: TODAY,
  }));
  await editResponses<ResponseBody<'GET /activity-types'>>(
    '/activity-types',
    ({items}) => ({
      items: [
        ...items.filter(item => !item.isCustom),
        buildActivityType('custom_1', 'Tahajjud', 15, {isCustom, coinValues}),
        buildActivityType(
          'custom_2',
          'Helping to prepare iftar for a neighbour',
          10,
          {isCustom, availableFrom: TOMORROW},
        ),
        buildActivityType('custom_3', 'Duha', 5, {
          isCustom,
          retiredFrom: TOMORROW,
        }),
      ],
    }),
  );
}

defineScreenScenes('settings', {
  login,
  apiPath: '/institution',
  height: 1150,
  prepare: addEmptySchool,
  open: openFromSettings(),
});
defineScene('settings-sign-out', {
  login,
  open: openFromSettings(t => [t('common.signOut')]),
});

const openDates = openFromSettings(t => [t('settings.dates.title')]);
defineScene('dates-loaded', {login, open: openDates});
defineScene('dates-final', {login, prepare: makeResultsFinal, open: openDates});
defineScene('dates-refused', {
  login,
  prepare: ({failRequests}) =>
    failRequests('/institution/season-dates', 422, 'season_would_be_final'),
  open: openFromSettings(t => [
    t('settings.dates.title'),
    t('settings.dates.earlier'),
    t('common.save'),
  ]),
});
defineScene('dates-offline', {
  login,
  open: async context => {
    await openDates(context);
    await context.goOffline();
  },
});

const openTimeZones = openFromSettings(t => [t('settings.timeZone.title')]);
defineScreenScenes('time-zone', {
  login,
  apiPath: '/time-zones',
  open: openTimeZones,
});
defineScene('time-zone-locked', {
  login,
  prepare: makeResultsFinal,
  open: openTimeZones,
});
defineScene('time-zone-confirm', {
  login,
  open: async context => {
    await openTimeZones(context);
    await context.page.getByRole('searchbox').fill('Jakarta');
    await context.page.getByRole('radio', {name: 'Jakarta'}).click();
  },
});
defineScene('time-zone-no-matches', {
  login,
  open: async context => {
    await openTimeZones(context);
    await context.page.getByRole('searchbox').fill('Bandung');
  },
});

defineScreenScenes('schools', {
  login,
  apiPath: '/schools',
  prepare: addEmptySchool,
  open: openFromSettings(t => [t('settings.schools.title')]),
});
defineScene('schools-add', {
  login,
  open: async context => {
    await openFromSettings(t => [
      t('settings.schools.title'),
      t('settings.schools.add'),
    ])(context);
    await context.page.getByRole('textbox').fill('Al-Noor Primary School');
  },
});

defineScene('schools-edit', {
  login,
  open: openFromSettings(t => [
    t('settings.schools.title'),
    t('settings.schools.editNamed', {name: 'Al-Noor'}),
  ]),
});
defineScene('schools-delete', {
  login,
  prepare: addEmptySchool,
  open: openFromSettings(t => [
    t('settings.schools.title'),
    'East Annex',
    t('settings.schools.delete'),
  ]),
});

const openActivityTypes = openFromSettings(t => [
  t('settings.activityTypes.title'),
]);
defineScreenScenes('activity-types', {
  login,
  apiPath: '/activity-types',
  open: openActivityTypes,
});
defineScene('activity-types-custom', {
  login,
  height: 1400,
  prepare: addCustomTypes,
  open: openActivityTypes,
});
defineScene('activity-types-add', {
  login,
  open: openFromSettings(t => [
    t('settings.activityTypes.title'),
    t('settings.activityTypes.add'),
    t('common.save'),
  ]),
});
defineScene('activity-types-edit', {
  login,
  prepare: addCustomTypes,
  open: openFromSettings(t => [t('settings.activityTypes.title'), 'Tahajjud']),
});
defineScene('activity-types-retire', {
  login,
  prepare: addCustomTypes,
  open: openFromSettings(t => [
    t('settings.activityTypes.title'),
    'Tahajjud',
    t('settings.activityTypes.retire'),
  ]),
});

defineScene('activity-types-restore', {
  login,
  prepare: addCustomTypes,
  open: openFromSettings(t => [t('settings.activityTypes.title'), 'Duha']),
});
