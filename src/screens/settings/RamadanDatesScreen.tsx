import {Screen} from '../../components/Screen';

export function RamadanDatesScreen() {
  return <Screen />;
}
