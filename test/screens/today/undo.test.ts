import {screen} from '@testing-library/react-native';

import {advanceTime} from '../../support/renderApp';
import {getChecklistItem, renderToday} from '../../support/renderToday';
import {setLocalTime, TODAY} from '../../support/syncFixtures';
import {pressButton} from '../../support/userActions';

test('undoing a prayer returns its coins and enables it again', async () => {
  await renderToday();
  await pressButton(/^Fajr,/);

  await pressButton('Undo Fajr');

  expect(screen.getByLabelText('ARTS coins: 0')).toBeOnTheScreen();
  expect(getChecklistItem('Fajr')).toBeEnabled();
});

test('Undo disappears 10 minutes after a synced log', async () => {
  await renderToday();
  await pressButton(/^Taraweeh,/);
  expect(screen.getByLabelText('Undo Taraweeh')).toBeOnTheScreen();

  setLocalTime(TODAY, '15:11');
  await advanceTime(1000);

  expect(screen.queryByLabelText('Undo Taraweeh')).toBeNull();
});

test('an undo after the coins were exchanged is refused with its reason', async () => {
  const {api} = await renderToday();
  await pressButton(/^Fajr,/);
  Object.assign(api.state.sync.wallet, {
    clubCoins: 0,
    skillCoins: '1.0000',
    revision: 2,
  });

  await pressButton('Undo Fajr');

  expect(
    screen.getAllByText(/you have already exchanged these coins/)[0],
  ).toBeOnTheScreen();
  expect(getChecklistItem('Fajr')).toBeDisabled();
  expect(screen.getByLabelText('ARTS coins: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skill Coins: 1.0000')).toBeOnTheScreen();
});
