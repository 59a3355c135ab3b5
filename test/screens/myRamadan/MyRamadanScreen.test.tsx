import {screen, within} from '@testing-library/react-native';
import type {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {renderApp, setOnline} from '../../support/renderApp';
import {renderToday} from '../../support/renderToday';
import {addServerLogs, YESTERDAY} from '../../support/syncFixtures';
import {pressButton, pressControl} from '../../support/userActions';

function addTwoDaysOfLogs(api: InMemoryApi) {
  addServerLogs(api, '2027-02-08', ['fajr', 'fast', 'quran']);
  addServerLogs(api, YESTERDAY, ['fajr', 'quran']);
}

async function openMyRamadan(prepareServer?: (api: InMemoryApi) => void) {
  await renderToday(prepareServer);
  await pressControl('tab', 'Me');
  await pressButton(/^My Ramadan/);
}

it('labels each day with its status', async () => {
  await openMyRamadan(addTwoDaysOfLogs);
  const labels = screen
    .getAllByLabelText(/^Day \d+,/)
    .map(day => day.props.accessibilityLabel);
  expect(labels).toEqual(
    expect.arrayContaining([
      'Day 1, Streak day',
      'Day 11, Partial day',
      'Day 12, Today, Nothing logged',
      'Day 30, Still to come',
    ]),
  );
});

it('shows the pages a day that finish the Quran', async () => {
  await openMyRamadan(addTwoDaysOfLogs);
  expect(screen.getByText('40 of 604 pages')).toBeOnTheScreen();
  expect(screen.getByText('30 pages a day to finish')).toBeOnTheScreen();
});

it('totals each activity', async () => {
  await openMyRamadan(addTwoDaysOfLogs);
  expect(screen.getByText('2 times')).toBeOnTheScreen();
  expect(screen.getByText('40 pages')).toBeOnTheScreen();
});

it("opens a day's entries and coins", async () => {
  await openMyRamadan(addTwoDaysOfLogs);
  await pressButton('Day 1, Streak day');
  const sheet = within(screen.getByLabelText('Day 1'));
  expect(sheet.getByText('Fast')).toBeOnTheScreen();
  expect(sheet.getByText('3 activities · 50 coins')).toBeOnTheScreen();
});

it("opens yesterday's checklist from its day", async () => {
  await openMyRamadan();
  await pressButton(/^Day 11,/);
  await pressButton('Log activities');
  expect(screen.getByRole('tab', {name: 'Yesterday'})).toBeSelected();
});

it('lists every assessment score', async () => {
  await openMyRamadan(api => {
    api.state.sync.scores = [1, 2, 3, 4, 5].map(number => ({
      assessmentId: `assessment-${number}`,
      title: `Quiz ${number}`,
      date: YESTERDAY,
      score: '17',
      maxScore: 20,
    }));
  });
  expect(screen.getAllByText('17/20')).toHaveLength(5);
});

it('shows the empty state to a student without logs', async () => {
  await openMyRamadan();
  expect(screen.getByText('Your month starts here')).toBeOnTheScreen();
});

it('opens after a restart without a connection', async () => {
  const app = await renderToday(addTwoDaysOfLogs);
  screen.unmount();
  await setOnline(app.api, false);
  await renderApp(app);
  await pressControl('tab', 'Me');
  await pressButton(/^My Ramadan/);
  expect(screen.getByText('5 activities · 80 coins')).toBeOnTheScreen();
});
