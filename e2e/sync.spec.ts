import {expect, test} from './support/fixtures';

test('three offline logs sync on reconnect and match the server', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  await expect(page.getByText('Day 12')).toBeVisible();
  await phone.setOffline(true);
  await phone.pressButton(/^Fajr,/);
  await phone.pressButton(/^Dhuhr,/);
  await phone.pressButton(/^Dhikr,/);
  await expect(page.getByText('Offline – 3 entries will sync')).toBeVisible();

  await phone.setOffline(false);

  await expect(page.getByLabel('ARTS coins: 25')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeHidden();
  const studentApi = await institution.getStudentApi(student);
  expect(await studentApi.send('GET', '/me/dashboard')).toMatchObject({
    totalActivities: 3,
    wallet: {clubCoins: 25},
  });
});

test('an unsynced log survives a restart', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  await expect(page.getByText('Day 12')).toBeVisible();
  await phone.setOffline(true);
  await phone.pressButton(/^Asr,/);
  await expect(page.getByText('+10 pending')).toBeVisible();

  await phone.launchApp();
  await expect(page.getByText('Offline – 1 entry will sync')).toBeVisible();
  await phone.setOffline(false);

  await expect(page.getByLabel('ARTS coins: 10')).toBeVisible();
});

test('a log whose response was lost is paid once after a restart', async ({
  institution,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  await phone.signIn(student.email);
  await page.route('/api/sync/logs', async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.pressButton(/^Charity,/);
  await phone.pressButton('Log charity');
  await expect(page.getByText('Offline – 1 entry will sync')).toBeVisible();

  await page.unroute('/api/sync/logs');
  await phone.launchApp();

  await expect(page.getByLabel('ARTS coins: 10')).toBeVisible();
  await expect(page.getByLabel('Activities: 1')).toBeVisible();
});

test('a prayer that two phones log counts once', async ({
  institution,
  openPhone,
  page,
  phone,
}) => {
  const student = await institution.createStudent();
  const offlinePhone = await openPhone();
  await offlinePhone.signIn(student.email);
  await expect(offlinePhone.page.getByText('Day 12')).toBeVisible();
  await offlinePhone.setOffline(true);
  await offlinePhone.pressButton(/^Fajr,/);
  await phone.signIn(student.email);
  await phone.pressButton(/^Fajr,/);
  await expect(page.getByLabel('ARTS coins: 10')).toBeVisible();

  await offlinePhone.setOffline(false);

  await expect(
    offlinePhone.page.getByText('Not counted: daily limit'),
  ).toBeVisible();
  await expect(offlinePhone.page.getByLabel('ARTS coins: 10')).toBeVisible();
});
