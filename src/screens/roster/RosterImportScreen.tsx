import {Screen} from '../../components/Screen';

export function RosterImportScreen() {
  return <Screen />;
}
