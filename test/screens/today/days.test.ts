import {screen} from '@testing-library/react-native';

import {buildPrayerSettings} from '../../support/prayerFixtures';
import {advanceTime} from '../../support/renderApp';
import {getChecklistItem, renderToday} from '../../support/renderToday';
import {
  addFullMonthOfLogs,
  addServerLogs,
  interceptRequests,
  setLocalTime,
  TODAY,
  YESTERDAY,
} from '../../support/syncFixtures';
import {pressButton, pressControl} from '../../support/userActions';

test('Today advances at midnight without a restart', async () => {
  setLocalTime(TODAY, '23:59:58');
  await renderToday(api => addServerLogs(api, TODAY));

  await advanceTime(3000);

  expect(screen.getByText('Day 13')).toBeOnTheScreen();
  expect(getChecklistItem('Fajr')).toBeEnabled();
});

test('a tap under Yesterday is dated yesterday', async () => {
  const {api} = await renderToday();

  await pressControl('tab', 'Yesterday');
  await pressButton(/^Fajr,/);

  expect(api.state.sync.logs).toMatchObject([{activityDate: YESTERDAY}]);
});

test('the next prayer is marked with its time', async () => {
  await renderToday(
    api => (api.state.sync.prayerSettings = buildPrayerSettings()),
  );

  expect(
    screen.getByRole('button', {name: /, \d\d:\d\d, next prayer$/}),
  ).toBeOnTheScreen();
});

test('without prayer times, the dashboard counts the days to Eid', async () => {
  await renderToday();

  expect(screen.getByText('19 days to Eid')).toBeOnTheScreen();
});

test('Yesterday is disabled on day 1', async () => {
  setLocalTime('2027-02-08');
  await renderToday();

  expect(screen.getByRole('tab', {name: 'Yesterday'})).toBeDisabled();
});

test.each([
  ['Count it for last night', YESTERDAY],
  ['Count it for today', TODAY],
])(
  'Isha after midnight with "%s" is dated %s',
  async (choice, activityDate) => {
    setLocalTime(TODAY, '00:40');
    const {api} = await renderToday();

    await pressButton(/^Isha,/);
    await pressButton(choice);

    expect(api.state.sync.logs).toMatchObject([{activityDate}]);
  },
);

test('before Ramadan, a countdown stands above a disabled checklist', async () => {
  setLocalTime('2027-02-03');
  await renderToday();

  expect(screen.getByText('In 5 days')).toBeOnTheScreen();
  expect(getChecklistItem('Fajr')).toBeDisabled();
  expect(getChecklistItem('Charity')).toBeDisabled();
});

test('on Eid, a tap is dated the last day', async () => {
  setLocalTime('2027-03-10');
  const {api} = await renderToday();

  await pressButton(/^Maghrib,/);

  expect(api.state.sync.logs).toMatchObject([{ramadanDay: 30}]);
});

test('after Eid, the summary replaces the checklist', async () => {
  setLocalTime('2027-03-11');
  await renderToday(addFullMonthOfLogs);

  expect(screen.getByText('Eid Mubarak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quran pages: 580')).toBeOnTheScreen();
  expect(screen.queryByText('Fajr')).toBeNull();
});

test("a phone with another date than the server's says so", async () => {
  const serverTime = new Date('2027-02-21T12:00').toISOString();
  await renderToday(api =>
    interceptRequests(api, 'GET /sync/state', handleRequest => ({
      ...handleRequest(),
      serverTime,
    })),
  );

  expect(screen.getByText(/Today is 21 February 2027/)).toBeOnTheScreen();
});
