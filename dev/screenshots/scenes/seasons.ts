import type {Schemas} from '../../../src/services/apiTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

async function openSeasons({pressButton, t}: SceneContext) {
  await pressButton(t('common.settings'));
  await pressButton(t('seasons.title'));
}

/** Gives the current season `status`, and adds an earlier season. */
function editSeasons(
  {editResponses}: SceneContext,
  status: Schemas['SeasonStatus'],
) {
  return editResponses<Schemas['SeasonList']>('/seasons', body => ({
    ...body,
    items: body.items.flatMap(season => [
      {...season, status},
      {
        ...season,
        id: 'earlier',
        hijriYear: 1447,
        startDate: '2026-02-18',
        lastDate: '2026-03-19',
      },
    ]),
  }));
}

defineScreenScenes('seasons', {
  login: 'admin',
  apiPath: '/seasons',
  open: openSeasons,
});

for (const status of ['upcoming', 'final'] as const) {
  defineScene(`seasons-${status}`, {
    login: 'admin',
    prepare: context => editSeasons(context, status),
    open: openSeasons,
  });
}

defineScene('seasons-start-sheet', {
  login: 'admin',
  prepare: context => editSeasons(context, 'final'),
  open: async context => {
    await openSeasons(context);
    await context.pressButton(context.t('seasons.start', {year: ''}));
  },
});
