import {Screen} from '../../components/Screen';

export function ProgressScreen() {
  return <Screen />;
}
