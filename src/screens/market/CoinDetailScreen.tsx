import {Screen} from '../../components/Screen';

export function CoinDetailScreen() {
  return <Screen />;
}
