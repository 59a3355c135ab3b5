import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {Danger} from '../../constants/icons';
import {Banner} from '../base/Banner';

/** Shows the form's `root` error, which the next submission clears. */
export function FormErrorBanner<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({control}).errors.root?.message;
  return message ? (
    <Banner tone="error" icon={Danger} message={message} />
  ) : null;
}
