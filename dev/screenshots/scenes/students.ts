import type {ResponseBody} from '../../../src/services/apiTypes';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene, defineScreenScenes} from '../support/scenes';

const login = 'admin';

function openAddForm({pressButton, t}: SceneContext) {
  return pressButton(t('students.add'));
}

async function openEditForm({page, pressButton, t}: SceneContext) {
  await page.getByLabel(t('students.search')).fill('Amina Rahman');
  await pressButton('Amina Rahman');
}

function pressSave({page, t}: SceneContext) {
  return page
    .getByRole('button', {name: t('common.save'), exact: true})
    .click();
}

defineScreenScenes('students', {login, apiPath: '/students'});

defineScene('students-empty', {login: 'newAdmin'});

defineScene('students-long-names', {
  login,
  prepare: ({editResponses}) =>
    editResponses<ResponseBody<'GET /students'>>('/students', ({items}) => ({
      items: items.slice(0, 5).map((student, index) => ({
        ...student,
        displayName:
          index < 2
            ? 'Muhammad Abdurrahman Al-Husaini Wicaksono'
            : student.displayName,
        active: index % 2 === 0,
      })),
      nextCursor: null,
    })),
});

defineScene('students-no-matches', {
  login,
  open: async ({page, t}) => {
    await page.getByLabel(t('students.search')).fill('Xavier');
    await page.getByText(t('students.noMatches.title')).waitFor();
  },
});

defineScene('students-club-filter', {
  login,
  open: ({pressButton, t}) => pressButton(t('students.filters.allClubs')),
});

defineScreenScenes('student-add', {
  login,
  apiPath: '/schools',
  open: openAddForm,
});

defineScene('student-add-invalid', {
  login,
  open: async context => {
    await openAddForm(context);
    await pressSave(context);
  },
});

defineScene('student-edit', {login, height: 1000, open: openEditForm});

defineScene('student-sibling', {
  login,
  open: async context => {
    const {page, t} = context;
    await openEditForm(context);
    await page
      .getByRole('textbox', {name: t('students.fields.email')})
      .fill('siblings@example.org');
    await pressSave(context);
    await page.getByRole('dialog').waitFor();
  },
});

defineScene('student-club-change', {
  login,
  open: async context => {
    const {page, pressButton, t} = context;
    await openEditForm(context);
    await pressButton(`${t('students.fields.club')}, `);
    await page.getByRole('radio', {name: t('common.clubs.TECH')}).click();
    await pressSave(context);
    await page.getByText(t('students.clubChange.balance')).waitFor();
  },
});

defineScene('student-deactivate', {
  login,
  open: async context => {
    await openEditForm(context);
    await context.page.getByRole('switch').click();
    await pressSave(context);
  },
});

defineScene('student-delete', {
  login,
  prepare: ({editResponses}) =>
    editResponses<object>(/^\/students\/./, student => ({
      ...student,
      hasLogs: false,
    })),
  open: async context => {
    await openEditForm(context);
    await context.pressButton(context.t('students.delete.action'));
  },
});

defineScene('student-password-confirm', {
  login,
  open: async context => {
    await openEditForm(context);
    await context.pressButton(context.t('students.password.action'));
  },
});

defineScene('student-password-issued', {
  login,
  prepare: ({page}) =>
    page.route('/api/students/*/password', route =>
      route.fulfill({json: {password: 'kwthzmrapd'}}),
    ),
  open: async context => {
    const {page, pressButton, t} = context;
    await openEditForm(context);
    await pressButton(t('students.password.action'));
    await pressButton(t('students.password.confirm'));
    await page.getByText(t('students.password.shownOnce')).waitFor();
  },
});
