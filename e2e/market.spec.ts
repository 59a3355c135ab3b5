import {ar} from '../translations/ar';
import {expect, test} from './support/fixtures';
import {
  ACTIVITIES_WORTH_100_COINS,
  requestQuote,
  setRate,
} from './support/market';

const CLUB_ID = 7;

test.beforeEach(async ({institution, database, phone}) => {
  await setRate(database, CLUB_ID, '0.12');
  const student = await institution.createStudent({clubId: CLUB_ID});
  await institution.logActivities(student, ACTIVITIES_WORTH_100_COINS);
  await phone.signIn(student.email);
});

test('exchanging 100 club coins at 0.12 pays 12 Skill Coins', async ({
  phone,
  page,
}) => {
  await requestQuote(phone, 100);

  await phone.pressButton('Confirm exchange');
  await phone.pressButton('Done');

  await phone.openTab('Today');
  await expect(page.getByLabel('QLAM coins: 0')).toBeVisible();
  await expect(page.getByLabel('Skill Coins: 12.0000')).toBeVisible();
});

test('a quote confirmed after 31 seconds is replaced and must be confirmed again', async ({
  phone,
  page,
  database,
}) => {
  test.slow();
  await requestQuote(phone, 100);
  await setRate(database, CLUB_ID, '0.11');
  // The server's clock decides expiry, so the time must really pass.
  await page.waitForTimeout(31_000);

  await phone.pressButton('Confirm exchange');

  await expect(
    page.getByText(/The rate went from 0.1200 to 0.1100/),
  ).toBeVisible();
  await phone.pressButton('Confirm new quote');
  await expect(page.getByText('+11.0000')).toBeVisible();
});

test('Exchange is disabled offline, also after a restart', async ({
  phone,
  page,
}) => {
  await phone.openTab('Market');
  await page.waitForFunction(() =>
    localStorage.getItem('qandil.queryCache')?.includes('marketRates'),
  );
  await phone.setOffline(true);
  await phone.launchApp();

  await phone.openTab('Market');

  await expect(page.getByText('Exchange needs a connection')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Exchange', exact: true}),
  ).toBeDisabled();
});

test('Confirm is reachable in Arabic at 200% text on a small phone', async ({
  phone,
  page,
}) => {
  await phone.openTab('Me');
  await phone.pressButton(/^Language/);
  await page.getByRole('radio', {name: 'العربية'}).click();
  await page.setViewportSize({width: 320, height: 640});
  await page.goto('/?fontScale=2');
  await phone.openTab(ar.common.tabs.Market);
  await phone.pressButton(ar.market.exchange);
  await phone.pressButton('100');

  await phone.pressButton(ar.market.confirm);

  await expect(
    page.getByRole('dialog', {name: ar.market.exchangeComplete}),
  ).toBeVisible();
});
