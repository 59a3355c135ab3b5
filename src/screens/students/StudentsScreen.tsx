import {Screen} from '../../components/Screen';

export function StudentsScreen() {
  return <Screen />;
}
