import {Screen} from '../../components/Screen';

export function SchoolPrayerTimesScreen() {
  return <Screen />;
}
