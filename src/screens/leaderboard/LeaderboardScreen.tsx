import {Screen} from '../../components/Screen';

export function LeaderboardScreen() {
  return <Screen />;
}
