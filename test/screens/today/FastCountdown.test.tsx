import {render, screen} from '@testing-library/react-native';
import {subMinutes} from 'date-fns/subMinutes';
import {createSyncState} from '../../../dev/inMemoryApi/handlers/sync';
import {AppText} from '../../../src/components/base/AppText';
import {
  calculatePrayerTimes,
  type PrayerSettings,
} from '../../../src/domain/prayerTimes';
import {usePrayerTimes} from '../../../src/hooks/usePrayerTimes';
import {FastCountdown} from '../../../src/screens/today/components/FastCountdown';
import {useStudentStore} from '../../../src/store/studentStore';
import {buildPrayerSettings, RAMADAN_2027} from '../../support/prayerFixtures';
import {advanceTime} from '../../support/renderApp';
import {TODAY} from '../../support/syncFixtures';

const MINUTE_MS = 60_000;
const {maghrib} = calculatePrayerTimes(
  buildPrayerSettings(),
  RAMADAN_2027,
  TODAY,
)!;

function Parent({onRender}: {onRender: jest.Mock}) {
  onRender(usePrayerTimes(TODAY).nextPrayer);
  return <FastCountdown fallback={<AppText>Fallback</AppText>} />;
}

function renderBeforeMaghrib(
  minutes: number,
  prayerSettings: PrayerSettings | null = buildPrayerSettings(),
) {
  jest.setSystemTime(subMinutes(maghrib, minutes));
  useStudentStore.setState({
    snapshot: {...createSyncState(), prayerSettings, cursor: ''},
  });
  const onParentRender = jest.fn();
  render(<Parent onRender={onParentRender} />);
  return onParentRender;
}

it('counts down without re-rendering its parent', async () => {
  const onParentRender = renderBeforeMaghrib(86);
  await advanceTime(2 * MINUTE_MS);
  expect(screen.getByText('Iftar in 1 h 24 min')).toBeOnTheScreen();
  expect(onParentRender).toHaveBeenCalledTimes(1);
});

it('switches to suhoor at Maghrib', async () => {
  renderBeforeMaghrib(1);
  await advanceTime(MINUTE_MS);
  expect(screen.getByText(/^Suhoor ends in 1\d h/)).toBeOnTheScreen();
});

it('advances the next prayer at Maghrib', async () => {
  const onParentRender = renderBeforeMaghrib(1);
  await advanceTime(MINUTE_MS);
  expect(onParentRender.mock.calls).toEqual([['maghrib'], ['isha']]);
});

it('renders the fallback without coordinates', () => {
  renderBeforeMaghrib(1, null);
  expect(screen.getByText('Fallback')).toBeOnTheScreen();
});
