import {screen} from '@testing-library/react-native';

import {setOnline} from '../../support/renderApp';
import {renderToday} from '../../support/renderToday';
import {addServerLogs, TODAY, YESTERDAY} from '../../support/syncFixtures';
import {pressButton} from '../../support/userActions';

test('the hint counts the activities that keep the streak', async () => {
  await renderToday(api => addServerLogs(api, YESTERDAY));

  await pressButton(/^Fajr,/);

  expect(
    screen.getByText('2 more activities keep your streak'),
  ).toBeOnTheScreen();
});

test('the third log of the day extends the streak, also offline', async () => {
  const app = await renderToday(api => {
    addServerLogs(api, YESTERDAY);
    addServerLogs(api, TODAY, ['fajr', 'dhuhr']);
  });
  await setOnline(app.api, false);

  await pressButton(/^Asr,/);

  expect(screen.getByText('Streak kept: 2 days in a row!')).toBeOnTheScreen();
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

test('the streak help says that dhikr and charity count', async () => {
  await renderToday();

  await pressButton('0-day streak');

  expect(screen.getByText(/dhikr and charity too/)).toBeOnTheScreen();
});
