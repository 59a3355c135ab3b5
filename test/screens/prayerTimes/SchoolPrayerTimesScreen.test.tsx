import {screen} from '@testing-library/react-native';
import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {adminProfile} from '../../../dev/inMemoryApi/profiles';
import type {PrayerSettings} from '../../../src/domain/prayerTimes';
import {buildPrayerSettings} from '../../support/prayerFixtures';
import {renderApp} from '../../support/renderApp';
import {enterText, pressButton, pressControl} from '../../support/userActions';

const MALAPPURAM = '11.05, 76.07';

/** Opens the last school of an institution whose time zone is Asia/Kolkata. */
async function openPrayerTimes(prayerSettings: PrayerSettings | null = null) {
  const api = new InMemoryApi();
  const school = Object.assign(api.state.settings.schools.at(-1)!, {
    prayerSettings,
  });
  await renderApp({api, profile: adminProfile});
  await pressButton('Settings');
  await pressButton(/^Schools/);
  await pressButton(/^Prayer times/);
  return {api, school};
}

it("previews today's times in the institution's time zone", async () => {
  await openPrayerTimes();
  await enterText('Coordinates', MALAPPURAM);
  expect(screen.getByText('18:34')).toBeOnTheScreen();
});

it('saves the settings and closes', async () => {
  const {school} = await openPrayerTimes();
  await enterText('Coordinates', MALAPPURAM);
  await pressButton(/^Calculation method/);
  await pressControl('radio', 'Karachi');
  await pressButton(/^Asr rule/);
  await pressControl('radio', 'Hanafi');
  await pressButton('Maghrib one minute later');
  await pressButton('Save prayer times');

  expect(school.prayerSettings).toEqual({
    latitude: 11.05,
    longitude: 76.07,
    method: 'Karachi',
    asrRule: 'hanafi',
    adjustments: {fajr: 0, dhuhr: 0, asr: 0, maghrib: 1, isha: 0},
  });
  expect(screen.queryByLabelText('Coordinates')).toBeNull();
});

it('refuses text that is not coordinates', async () => {
  await openPrayerTimes();
  await enterText('Coordinates', 'Malappuram');
  await pressButton('Save prayer times');
  expect(
    screen.getByText('Enter two numbers, like 11.05, 76.07'),
  ).toBeOnTheScreen();
});

it('warns of a longitude that does not suit the time zone', async () => {
  await openPrayerTimes();
  await enterText('Coordinates', '11.05, -76.07');
  expect(screen.getByText(/look wrong for your time zone/)).toBeOnTheScreen();
});

it('explains that the polar night has no times', async () => {
  jest.setSystemTime(new Date(2030, 0, 5, 12));
  await openPrayerTimes();
  await enterText('Coordinates', '69.65, 18.96');
  expect(screen.getByText(/can't be worked out/)).toBeOnTheScreen();
});

it('saves on Retry after a timeout', async () => {
  const {api, school} = await openPrayerTimes();
  await enterText('Coordinates', MALAPPURAM);
  api.failure = 'timeout';
  await pressButton('Save prayer times');
  api.failure = null;
  await pressButton('Retry');
  expect(school.prayerSettings).toMatchObject({latitude: 11.05});
});

it('asks before discarding an adjustment', async () => {
  await openPrayerTimes(buildPrayerSettings());
  await pressButton('Fajr one minute earlier');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes the settings after a confirmation', async () => {
  const {school} = await openPrayerTimes(buildPrayerSettings());
  await pressButton('Remove prayer times');
  await pressButton('Remove prayer times');
  expect(school.prayerSettings).toBeNull();
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('');
});
