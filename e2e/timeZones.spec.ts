import {countDaysBetween} from '../src/domain/localDate';
import type {components} from '../src/services/generated/schema';
import {expect, test} from './support/fixtures';

type SyncState = components['schemas']['SyncState'];

test.describe('in New York', () => {
  test.use({timezoneId: 'America/New_York'});

  test('the night after the clocks go forward has the right day number', async ({
    createInstitution,
    page,
    phone,
    zone,
  }) => {
    const institution = await createInstitution({
      ramadanDay: countDaysBetween('2026-02-18', zone.formatDate(0)) + 1,
    });
    const student = await institution.createStudent();
    await page.clock.setSystemTime('2026-03-09T00:30:00-04:00');

    await phone.signIn(student.email);

    await expect(page.getByText('Day 20')).toBeVisible();
  });
});

test.describe('in Jakarta', () => {
  test.use({timezoneId: 'Asia/Jakarta'});

  test('logs made at 00:30 keep their day when they sync on Riyadh time', async ({
    browser,
    institution,
    page,
    phone,
  }) => {
    const student = await institution.createStudent();
    await institution.logActivities(student, ['fajr', 'dhuhr', 'asr'], 5);
    await page.clock.setSystemTime(`${institution.getDate(6)}T00:30:00+07:00`);
    await phone.signIn(student.email);
    await expect(page.getByText('Day 6')).toBeVisible();
    await phone.setOffline(true);
    for (const logCount of [0, 1, 2]) {
      await phone.pressButton(new RegExp(`^Dhikr, ${logCount} of 3`));
    }
    await expect(page.getByText('Offline – 3 entries will sync')).toBeVisible();

    const riyadhPage = await browser.newPage({
      timezoneId: 'Asia/Riyadh',
      storageState: await page.context().storageState(),
    });
    await riyadhPage.clock.setSystemTime(
      `${institution.getDate(5)}T20:40:00+03:00`,
    );
    await riyadhPage.goto('/');

    await expect(riyadhPage.getByLabel('ARTS coins: 45')).toBeVisible();
    await expect(riyadhPage.getByText('2-day streak')).toBeVisible();
    const studentApi = await institution.getStudentApi(student);
    const {logs} = await studentApi.send<SyncState>('GET', '/sync/state');
    expect(
      logs.filter(log => log.typeCode === 'dhikr').map(log => log.ramadanDay),
    ).toEqual([6, 6, 6]);
    await riyadhPage.close();
  });
});
