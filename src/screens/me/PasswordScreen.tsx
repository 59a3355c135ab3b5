import {Screen} from '../../components/Screen';

export function PasswordScreen() {
  return <Screen />;
}
