import {Screen} from '../../components/Screen';

export function StudentDashboardScreen() {
  return <Screen />;
}
