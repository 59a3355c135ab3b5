import {Screen} from '../../components/Screen';

export function TodayScreen() {
  return <Screen />;
}
