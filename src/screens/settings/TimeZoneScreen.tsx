import {Screen} from '../../components/Screen';

export function TimeZoneScreen() {
  return <Screen />;
}
