import {Screen} from '../../components/Screen';

export function SchoolsScreen() {
  return <Screen />;
}
