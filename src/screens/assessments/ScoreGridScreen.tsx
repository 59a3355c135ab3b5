import {Screen} from '../../components/Screen';

export function ScoreGridScreen() {
  return <Screen />;
}
