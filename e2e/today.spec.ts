import type {Route} from '@playwright/test';
import type {components} from '../src/services/generated/schema';
import {expect, test} from './support/fixtures';

type SyncState = components['schemas']['SyncState'];

test('a tapped prayer is pending until it syncs, then joins the balance', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  const heldUpload = new Promise<Route>(resolve =>
    page.route('/api/sync/logs', resolve),
  );

  await phone.pressButton(/^Fajr,/);
  await expect(page.getByText('+10 pending')).toBeVisible();
  await (await heldUpload).continue();

  await expect(page.getByLabel('ARTS coins: 10')).toBeVisible();
  await expect(page.getByText('+10 pending')).toBeHidden();
});

test('a logged prayer is disabled and a second tap creates no log', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await institution.logActivities(student, ['fajr']);
  await phone.signIn(student.email);
  const fajrItem = page.getByRole('button', {name: /^Fajr,/});
  await expect(fajrItem).toBeDisabled();

  await fajrItem.click({force: true});
  // Logs sync in order, so a second Fajr log would arrive before this one.
  await phone.pressButton(/^Dhuhr,/);
  await expect(page.getByLabel('ARTS coins: 20')).toBeVisible();

  const studentApi = await institution.getStudentApi(student);
  const {logs} = await studentApi.send<SyncState>('GET', '/sync/state');
  expect(logs.filter(log => log.typeCode === 'fajr')).toHaveLength(1);
});

test('80 pages of Quran earn 50 coins', async ({institution, page, phone}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);

  await phone.pressButton(/^Quran reading,/);
  await page.getByRole('textbox', {name: 'Pages read'}).fill('80');
  await phone.pressButton('Log reading');

  await expect(page.getByLabel('ARTS coins: 50')).toBeVisible();
});

test('undoing a synced prayer takes its coins back', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  await phone.pressButton(/^Fajr,/);
  await expect(page.getByLabel('ARTS coins: 10')).toBeVisible();

  await phone.pressButton('Undo Fajr');

  await expect(page.getByLabel('ARTS coins: 0')).toBeVisible();
});

test.describe('on day 4', () => {
  test.use({ramadanDay: 4});

  test('an empty day 3 ends the streak of days 1 and 2', async ({
    institution,
    page,
    phone,
  }) => {
    const student = await institution.createStudent();
    await institution.logActivities(student, ['fajr', 'dhuhr', 'asr'], 1);
    await institution.logActivities(student, ['fajr', 'dhuhr', 'asr'], 2);

    await phone.signIn(student.email);

    await expect(page.getByLabel('Best streak: 2')).toBeVisible();
    await expect(page.getByText('0-day streak')).toBeVisible();
  });
});
