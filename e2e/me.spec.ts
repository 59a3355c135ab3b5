import type {Page} from '@playwright/test';
import {getPushService} from '../dev/tooling/getPushService';
import {expect, test} from './support/fixtures';

async function getScheduledIds(page: Page) {
  const pushService = await getPushService(page);
  return pushService.evaluate(fake => fake.getScheduledIds());
}

test("the admin's coordinates give a student prayer reminders", async ({
  institution,
  openPhone,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  const adminPhone = await openPhone();
  await adminPhone.signIn(institution.adminEmail);
  await adminPhone.pressButton('Settings');
  await adminPhone.pressButton(/^Schools/);
  await adminPhone.pressButton(/^Prayer times/);
  await adminPhone.page.getByLabel('Coordinates').fill('11.05, 76.07');
  await adminPhone.pressButton('Save prayer times');
  await expect(adminPhone.page.getByText('Prayer times saved')).toBeVisible();

  await phone.signIn(student.email);
  await phone.openTab('Me');
  await page.getByRole('switch', {name: 'Prayer reminders'}).click();

  await expect
    .poll(() => getScheduledIds(page))
    .toContain(`${institution.getDate(14)}-maghrib`);
});

test('reminders are rebuilt when the app restarts offline', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  await phone.openTab('Me');
  await page.getByRole('switch', {name: 'Daily reminder'}).click();
  await expect.poll(() => getScheduledIds(page)).toHaveLength(19);

  await phone.setOffline(true);
  await phone.launchApp();
  await phone.openTab('Me');

  await expect.poll(() => getScheduledIds(page)).toHaveLength(19);
});

test('a student sets a password and signs in with it', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  await phone.openTab('Me');
  await phone.pressButton('Password, Not set');
  await page.getByLabel('New password').fill('dates and water');
  await page.getByLabel('Repeat the password').fill('dates and water');
  await phone.pressButton('Save password');
  await phone.pressButton('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await phone.pressButton('Use a password');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(student.email);
  await page.getByLabel('Password', {exact: true}).fill('dates and water');
  await phone.pressButton('Sign in');

  await expect(page.getByText('Day 12')).toBeVisible();
});

test("My Ramadan opens a day's entries offline", async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await institution.logActivities(
    student,
    ['fajr', 'fast', {typeCode: 'quran', quantity: 80}],
    10,
  );
  await phone.signIn(student.email);
  await phone.pressButton('My Ramadan, Quran 80 of 604 pages');

  await phone.setOffline(true);
  await phone.pressButton('Day 10, Streak day');

  await expect(page.getByRole('dialog')).toContainText(
    '3 activities · 80 coins',
  );
});
