import {Screen} from '../../components/Screen';

export function MeScreen() {
  return <Screen />;
}
