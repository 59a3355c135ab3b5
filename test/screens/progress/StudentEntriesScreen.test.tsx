import {screen} from '@testing-library/react-native';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {addServerLog} from '../../../dev/inMemoryApi/ledger';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import {renderApp, setOnline} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

/** The student has a fast of day 5 that arrived late, and today's Fajr. */
function createApi() {
  const api = new InMemoryApi();
  const lateLog = addServerLog(api.state.sync, {
    typeCode: 'fast',
    activityDate: '2027-02-12',
  });
  api.state.progress.lateDayCountByLogId[lateLog.id] = 7;
  addServerLog(api.state.sync, {typeCode: 'fajr', activityDate: '2027-02-19'});
  return api;
}

async function openEntries(api = createApi()) {
  await renderApp({profile: adminProfile, api});
  await pressControl('tab', 'Progress');
  await pressButton(/^Amina Rahman/);
  await pressButton(/^Review entries/);
  return api;
}

async function voidFajr(reason: string) {
  await pressButton('Void Fajr');
  await enterText('Reason', reason);
  await pressButton('Void entry');
}

it('marks a late entry on its day and on its row', async () => {
  await openEntries();

  await pressButton(/1 late/);

  expect(screen.getByText('7 days late')).toBeOnTheScreen();
});

it('shows who voided an entry and why', async () => {
  await openEntries();

  await voidFajr('Logged by mistake');

  expect(screen.getByText(/Logged by mistake/)).toBeOnTheScreen();
  expect(
    screen.getByText('Voided by Khadija Yusuf, 19 Feb 15:00'),
  ).toBeOnTheScreen();
});

it('shows the reduced balance on the dashboard after a void', async () => {
  await openEntries();
  await voidFajr('Logged by mistake');

  await pressButton('Back');

  expect(screen.getByLabelText('ARTS coins: 20')).toBeOnTheScreen();
});

it('requires a reason', async () => {
  await openEntries();

  await voidFajr('  ');

  expect(screen.getByText('Give a reason for the student')).toBeOnTheScreen();
});

it('keeps the reason when the request fails', async () => {
  const api = await openEntries();
  api.failure = 'timeout';

  await voidFajr('Logged by mistake');

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'Logged by mistake',
  );
});

it('warns when the balance would go below zero', async () => {
  const api = createApi();
  api.state.sync.wallet.clubCoins = 5;
  await openEntries(api);

  await pressButton('Void Fajr');

  expect(await screen.findByText(/will go below zero/)).toBeOnTheScreen();
});

it('offers no void once the results are final', async () => {
  const api = createApi();
  api.state.settings.resultsFinal = true;

  await openEntries(api);

  expect(screen.getByText('Fajr')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Void Fajr')).toBeNull();
});

it('disables voiding while offline', async () => {
  await setOnline(await openEntries(), false);

  expect(screen.getByLabelText('Void Fajr')).toBeDisabled();
});
