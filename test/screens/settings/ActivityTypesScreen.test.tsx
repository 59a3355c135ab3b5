import {screen} from '@testing-library/react-native';
import {buildActivityType} from '../../../dev/inMemoryApi/activityTypes';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import {renderApp} from '../../support/renderApp';
import {enterText, pressButton} from '../../support/userActions';

async function openActivityTypes(retiredFrom: string | null = null) {
  const {api} = await renderApp({profile: adminProfile});
  api.state.sync.activityTypes.push(
    buildActivityType('custom_duha', 'Duha', 5, {isCustom: true, retiredFrom}),
  );
  await pressButton('Settings');
  await pressButton(/^Activities/);
  return api;
}

it("shows a new coin value as tomorrow's", async () => {
  await openActivityTypes();

  await pressButton(/^Fajr/);
  await enterText('Coins', '٢٥');
  await pressButton('Save');

  expect(await screen.findByText('25 coins from tomorrow')).toBeVisible();
  expect(screen.getByLabelText('Fajr, Once a day, 10 coins')).toBeVisible();
});

it.each(['0', '101', '1.5'])('refuses %s coins', async coins => {
  await openActivityTypes();

  await pressButton(/^Fajr/);
  await enterText('Coins', coins);
  await pressButton('Save');

  expect(screen.getByText('Enter 1 to 100')).toBeOnTheScreen();
});

it('lists an added activity as starting tomorrow', async () => {
  await openActivityTypes();

  await pressButton('Add activity');
  await enterText('Name', 'Tahajjud');
  await enterText('Times a day', '2');
  await pressButton('Save');

  expect(
    await screen.findByLabelText('Tahajjud, Up to 2 times a day, 10 coins'),
  ).toBeVisible();
  expect(screen.getByText('Starts tomorrow')).toBeVisible();
});

it('retires an own activity after today', async () => {
  await openActivityTypes();

  await pressButton(/^Duha/);
  await pressButton('Retire activity');
  await pressButton('Retire');

  expect(await screen.findByText('Last day today')).toBeVisible();
});

it('brings back a retired activity', async () => {
  const api = await openActivityTypes('2027-02-10');

  await pressButton(/^Duha/);
  await pressButton('Bring back');

  expect(api.state.sync.activityTypes.at(-1)?.retiredFrom).toBeNull();
});
