import {Screen} from '../../components/Screen';

export function StudentFormScreen() {
  return <Screen />;
}
