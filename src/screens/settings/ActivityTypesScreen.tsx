import {Screen} from '../../components/Screen';

export function ActivityTypesScreen() {
  return <Screen />;
}
