import {pickFile} from '../../tooling/pickFile';
import type {SceneContext} from '../support/createSceneContext';
import {defineScene} from '../support/scenes';

const HEADER = 'Student name,Parent e-mail,Class,School,Club';
const SCHOOL = "Al-Noor Girls' School";
const AMINA = 'Amina Rahman,amina@example.org';
const newRows = [
  `Sumayya Abdurrahman Al-Hashimi Thangal,sumayya.family@example.org,9B,${SCHOOL},KITB`,
  `ليلى عبد الرحمن,layla.family@example.org,7A,${SCHOOL},HIFZ`,
  `Nur Aisyah,nur.family@example.org,8C,${SCHOOL},TECH`,
];
const problemRows = [
  `Ameena Rahman,amina@example.org,9B,${SCHOOL},ARTS`,
  `Hafsa Karim,hafsa.example.org,9B,${SCHOOL},ARTS`,
  `Zahra Malik,zahra.family@example.org,9B,${SCHOOL},Chess`,
  ',unknown@example.org',
];

async function chooseFile(
  {page, pressButton, t}: SceneContext,
  lines: string[],
) {
  await pressButton(t('students.import'));
  await pickFile(page, lines, () => pressButton(t('roster.chooseFile')));
}

async function openPreview(context: SceneContext, rows: string[]) {
  const {page, pressButton, t} = context;
  await chooseFile(context, [HEADER, ...rows]);
  await pressButton(t('roster.showPreview'));
  await page.getByText(t('roster.steps.preview')).waitFor();
}

function defineRosterScene(
  name: string,
  open: (context: SceneContext) => Promise<void>,
  height?: number,
) {
  defineScene(`roster-${name}`, {login: 'admin', open, height});
}

defineRosterScene('start', ({pressButton, t}) =>
  pressButton(t('students.import')),
);

defineRosterScene('offline', async ({goOffline, pressButton, t}) => {
  await pressButton(t('students.import'));
  await goOffline();
});

defineRosterScene('reading', async context => {
  await context.stallRequests('/students/import/columns');
  await chooseFile(context, [HEADER]);
});

defineRosterScene('refused', context => chooseFile(context, [HEADER, '"Hana']));

defineRosterScene(
  'options',
  context => chooseFile(context, ['Name,Contact', AMINA]),
  1100,
);

defineRosterScene('column-sheet', async context => {
  await chooseFile(context, [HEADER, ...newRows]);
  await context.pressButton(`${context.t('roster.fields.email')},`);
});

defineRosterScene('preview-new', context => openPreview(context, newRows));

defineRosterScene('preview-skipped', context =>
  openPreview(context, [...newRows, ...problemRows]),
);

defineRosterScene('preview-updated', context =>
  openPreview(context, [`${AMINA},11A,,HIFZ`]),
);

defineRosterScene('preview-unchanged', context =>
  openPreview(context, [AMINA]),
);

defineRosterScene('import-error', async context => {
  await openPreview(context, problemRows.slice(0, 1));
  await context.failRequests('/students/import');
  await context.pressButton(context.t('roster.confirm', {count: 1}));
});

defineRosterScene('done', async context => {
  const {page, pressButton, t} = context;
  const [preview] = await Promise.all([
    page.waitForResponse('/api/students/import'),
    openPreview(context, newRows),
  ]);
  const json = await preview.json();
  await page.route('/api/students/import', route => route.fulfill({json}));
  await pressButton(t('roster.confirm', {count: newRows.length}));
});
