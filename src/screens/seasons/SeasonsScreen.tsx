import {Screen} from '../../components/Screen';

export function SeasonsScreen() {
  return <Screen />;
}
