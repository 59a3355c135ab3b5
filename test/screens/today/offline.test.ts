import {screen} from '@testing-library/react-native';

import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {studentProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {renderApp, setOnline} from '../../support/renderApp';
import {renderToday} from '../../support/renderToday';
import {
  addServerLogs,
  interceptRequests,
  YESTERDAY,
} from '../../support/syncFixtures';
import {pressButton} from '../../support/userActions';

test('the offline banner counts the unsynced entries', async () => {
  const {api} = await renderToday();
  await setOnline(api, false);

  await pressButton(/^Fajr,/);
  await pressButton(/^Dhikr,/);

  expect(screen.getByText('Offline – 2 entries will sync')).toBeOnTheScreen();
});

test('an offline restart shows the stored dashboard and the unsynced log', async () => {
  const app = await renderToday(api => addServerLogs(api, YESTERDAY));
  await setOnline(app.api, false);
  await pressButton(/^Fajr,/);

  screen.unmount();
  await renderApp(app);

  expect(await screen.findByLabelText('ARTS coins: 30')).toBeOnTheScreen();
  expect(screen.getByText('+10 pending')).toBeOnTheScreen();
});

test('Retry sends the entry that a server error left waiting', async () => {
  const {api} = await renderToday();
  const restoreHandler = interceptRequests(api, 'POST /sync/logs', () =>
    refuseRequest(500, 'internal_error'),
  );
  await pressButton(/^Fajr,/);
  expect(
    screen.getByText("Couldn't sync – 1 entry is waiting"),
  ).toBeOnTheScreen();

  restoreHandler();
  await pressButton('Retry');

  expect(screen.getByLabelText('ARTS coins: 10')).toBeOnTheScreen();
});

test('Retry repeats a failed first download', async () => {
  const api = new InMemoryApi();
  api.failure = 'timeout';
  await renderApp({api, profile: studentProfile});
  await screen.findByText("Couldn't load this page");

  api.failure = null;
  await pressButton('Retry');

  expect(screen.getByText('Day 12')).toBeOnTheScreen();
});
