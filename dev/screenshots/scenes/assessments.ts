import type {ResponseBody} from '../../../src/services/apiTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

const SAVE_PATH = /^\/scores\/.+\/.+/;
const LONG_NAME = 'Abdurrahman Muhammad Al-Husseini Siddiqi';
const EMPTY_PAGE = {items: [], nextCursor: null};

function openList({openTab}: SceneContext) {
  return openTab('Assessments');
}

async function openGrid(context: SceneContext) {
  await openList(context);
  await context.pressButton('Tajweed quiz');
}

async function openNewForm(context: SceneContext) {
  await openList(context);
  await context.pressButton(context.t('assessments.add'));
}

async function openEditForm(context: SceneContext) {
  await openGrid(context);
  await context.pressButton(context.t('assessments.edit'));
}

/** Uses unknown ids, so that a save that escapes when the page closes changes no demo data. */
function replaceRows({editResponses}: SceneContext) {
  return editResponses<ResponseBody<'GET /scores'>>('/scores', page => ({
    ...page,
    items: page.items.map((row, index) => ({
      ...row,
      id: `unknown-${index}`,
      displayName: index === 0 ? LONG_NAME : row.displayName,
    })),
  }));
}

async function submitScores({page}: SceneContext, texts: string[]) {
  await page.locator('input[inputmode=decimal]').nth(1).click();
  for (const text of texts) {
    await page.locator('input:focus').fill(text);
    await page.keyboard.press('Enter');
  }
}

/** Registers a scene that opens a screen and then presses one button on it. */
function defineButtonScene(
  name: string,
  openScreen: (context: SceneContext) => Promise<void>,
  getLabel: (t: SceneContext['t']) => string,
) {
  defineScene(name, {
    login: 'admin',
    open: async context => {
      await openScreen(context);
      await context.pressButton(getLabel(context.t));
    },
  });
}

defineScreenScenes('assessments', {
  login: 'admin',
  apiPath: '/assessments',
  open: openList,
});
defineScene('assessments-empty', {login: 'newAdmin', open: openList});

defineScene('assessment-form-new', {login: 'admin', open: openNewForm});
defineScene('assessment-form-edit', {login: 'admin', open: openEditForm});
defineButtonScene('assessment-form-invalid', openNewForm, t =>
  t('assessments.form.create'),
);
defineButtonScene('assessment-form-club', openNewForm, t =>
  t('assessments.allClubs'),
);
defineButtonScene('assessment-form-delete', openEditForm, t =>
  t('assessments.delete.action'),
);
defineScene('assessment-form-offline', {
  login: 'admin',
  open: async context => {
    await openEditForm(context);
    await context.goOffline();
  },
});

defineScreenScenes('score-grid', {
  login: 'admin',
  apiPath: '/scores',
  open: openGrid,
});
defineButtonScene('score-grid-unscored', openGrid, t =>
  t('assessments.grid.notScored'),
);
defineScene('score-grid-row-errors', {
  login: 'admin',
  prepare: async context => {
    await replaceRows(context);
    await context.failRequests(SAVE_PATH);
  },
  open: async context => {
    await openGrid(context);
    await submitScores(context, ['14,25', '21', '9.125']);
  },
});
defineScene('score-grid-saving', {
  login: 'admin',
  isLoading: true,
  prepare: async context => {
    await replaceRows(context);
    await context.stallRequests(SAVE_PATH);
  },
  open: async context => {
    await openGrid(context);
    await submitScores(context, ['7', '8']);
  },
});
defineScene('score-grid-empty', {
  login: 'admin',
  prepare: ({editResponses}) => editResponses('/scores', () => EMPTY_PAGE),
  open: openGrid,
});
defineScene('score-grid-all-scored', {
  login: 'admin',
  open: async context => {
    await openList(context);
    await context.pressButton('Juz Amma recitation');
    await context.pressButton(context.t('assessments.grid.notScored'));
  },
});
