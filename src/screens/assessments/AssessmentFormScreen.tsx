import {Screen} from '../../components/Screen';

export function AssessmentFormScreen() {
  return <Screen />;
}
