import type {Page} from '@playwright/test';
import type {Institution} from './support/createInstitution';
import {expect, test} from './support/fixtures';
import {
  ACTIVITIES_WORTH_100_COINS,
  requestQuote,
  setRate,
} from './support/market';
import type {Phone} from './support/Phone';

const LIVE_UPDATE_TIMEOUT_MS = 10_000;

async function createStudentWith100Coins(
  institution: Institution,
  displayName: string,
  clubId: number,
) {
  const student = await institution.createStudent({displayName, clubId});
  await institution.logActivities(student, ACTIVITIES_WORTH_100_COINS);
  return student;
}

async function watchLeaderboard(phone: Phone, email: string) {
  await phone.signIn(email);
  await phone.openTab('Leaderboard');
  await expect(phone.page.getByText('Live', {exact: true})).toBeVisible();
}

function expectRow(page: Page, index: number, label: string) {
  return expect(page.getByTestId(`board-row-${index}`)).toHaveAttribute(
    'aria-label',
    label,
    {timeout: LIVE_UPDATE_TIMEOUT_MS},
  );
}

test('two tied students swap rows when the lower one exchanges', async ({
  institution,
  database,
  phone,
  page,
  openPhone,
}) => {
  const clubId = 8;
  await setRate(database, clubId, '0.12');
  const amina = await createStudentWith100Coins(institution, 'Amina', clubId);
  const bilal = await createStudentWith100Coins(institution, 'Bilal', clubId);
  await watchLeaderboard(phone, amina.email);
  await expectRow(page, 0, 'Rank 1, Amina, 12.00');
  const otherPhone = await openPhone();
  await otherPhone.signIn(bilal.email);
  await requestQuote(otherPhone, 100);

  await otherPhone.pressButton('Confirm exchange');

  await expectRow(page, 0, 'Rank 1, Bilal, 12.00');
  await expectRow(page, 1, 'Rank 1, Amina, 12.00');
});

test('a student who confirms a quote after the rate fell overtakes a rival', async ({
  institution,
  database,
  phone,
  page,
  openPhone,
}) => {
  const clubId = 9;
  await setRate(database, clubId, '0.12');
  const amina = await createStudentWith100Coins(institution, 'Amina', clubId);
  const bilal = await createStudentWith100Coins(institution, 'Bilal', clubId);
  await institution.logActivities(amina, ['charity']);
  await watchLeaderboard(phone, amina.email);
  const otherPhone = await openPhone();
  await otherPhone.signIn(bilal.email);
  await requestQuote(otherPhone, 100);
  await setRate(database, clubId, '0.10');
  await expectRow(page, 0, 'Rank 1, Amina, 11.00');

  await otherPhone.pressButton('Confirm exchange');

  await expectRow(page, 0, 'Rank 1, Bilal, 12.00');
  await expect(page.getByTestId('own-row')).toContainText('1.00 behind rank 1');
});

test('a board shows its age offline and catches up on reconnect', async ({
  institution,
  database,
  phone,
  page,
}) => {
  const clubId = 6;
  await setRate(database, clubId, '0.10');
  const amina = await createStudentWith100Coins(institution, 'Amina', clubId);
  await watchLeaderboard(phone, amina.email);
  await phone.setOffline(true);
  await expect(page.getByText(/^Last updated \d\d:\d\d$/)).toBeVisible();
  await institution.logActivities(amina, ['charity']);

  await phone.setOffline(false);

  await expectRow(page, 0, 'Rank 1, Amina, 11.00');
});
