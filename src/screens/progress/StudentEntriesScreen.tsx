import {Screen} from '../../components/Screen';

export function StudentEntriesScreen() {
  return <Screen />;
}
