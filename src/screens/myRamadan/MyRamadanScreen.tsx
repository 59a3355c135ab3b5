import {Screen} from '../../components/Screen';

export function MyRamadanScreen() {
  return <Screen />;
}
