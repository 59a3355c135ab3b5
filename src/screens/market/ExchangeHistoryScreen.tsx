import {Screen} from '../../components/Screen';

export function ExchangeHistoryScreen() {
  return <Screen />;
}
