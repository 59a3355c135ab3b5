import {act, fireEvent, screen} from '@testing-library/react-native';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import type {Progress} from '../../../src/services/progress';
import {useSettingsStore} from '../../../src/store/settingsStore';
import {advanceTime, renderApp, setOnline} from '../../support/renderApp';
import {pressButton, pressControl} from '../../support/userActions';

async function openProgress(overrides: Partial<Progress> = {}) {
  const api = new InMemoryApi();
  Object.assign(api.state.progress.overview, overrides);
  await renderApp({profile: adminProfile, api});
  await pressControl('tab', 'Progress');
  return api;
}

/** Touches a chart whose 12 columns are 20 points wide. */
function touchChart(locationX: number) {
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 240}}});
  fireEvent(chart, 'responderGrant', {nativeEvent: {locationX}});
}

it("shows today's participation and the institution's rank", async () => {
  await openProgress();

  expect(screen.getByText('24 of 25 students logged')).toBeOnTheScreen();
  expect(screen.getByText('2nd of 14 institutions')).toBeOnTheScreen();
});

it('shows the value of the touched bar', async () => {
  await openProgress();

  touchChart(50);

  expect(screen.getByText('Day 3: 60% · 15 of 25')).toBeOnTheScreen();
});

it('counts the bars from the right in Arabic', async () => {
  await openProgress();
  await act(async () => useSettingsStore.setState({language: 'ar'}));

  touchChart(50);

  expect(screen.getByText(/^اليوم 10:/)).toBeOnTheScreen();
});

it('lets a screen reader step through the days', async () => {
  await openProgress();
  const chart = screen.getByRole('adjustable');

  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });

  expect(chart).toHaveAccessibilityValue({text: /^Day 11:/});
});

it('shows the last logged day of an inactive student', async () => {
  await openProgress();

  expect(screen.getByText('9B · last logged on day 11')).toBeOnTheScreen();
});

it('opens the other inactive list while offline', async () => {
  await setOnline(await openProgress(), false);

  await pressControl('tab', '3 days · 0');

  expect(
    screen.getByText('Everyone has logged in the last 3 days'),
  ).toBeOnTheScreen();
});

it('shows the age of the figures while offline', async () => {
  await setOnline(await openProgress(), false);

  expect(screen.getByText('Last updated 15:00')).toBeOnTheScreen();
});

it('requests the figures of the chosen school', async () => {
  const api = await openProgress();

  await pressButton(/^School/);
  await pressControl('radio', /Boys/);

  expect(api.listRequests('GET /progress').at(-1)?.query).toEqual({
    schoolId: 'school-boys',
  });
});

it('refreshes the figures when the tab is opened again', async () => {
  const api = await openProgress();
  await pressControl('tab', 'Assessments');
  api.state.progress.overview.activeStudentCount = 26;
  await advanceTime(60_000);

  await pressControl('tab', 'Progress');

  expect(screen.getByText('24 of 26 students logged')).toBeOnTheScreen();
});

it('names the start date before Ramadan', async () => {
  await openProgress({
    today: '2027-02-01',
    participation: null,
    dailySeries: [],
    inactive: null,
  });

  expect(
    screen.getByText('Ramadan starts on Monday 8 February'),
  ).toBeOnTheScreen();
});

it("shows the month's average after Ramadan", async () => {
  await openProgress({
    today: '2027-03-12',
    participation: null,
    inactive: null,
  });

  expect(screen.getByText('74%')).toBeOnTheScreen();
});
