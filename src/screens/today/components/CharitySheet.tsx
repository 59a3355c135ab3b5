import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/base/Button';
import {FormTextField} from '../../../components/fields/FormTextField';
import {Sheet} from '../../../components/sheets/Sheet';
import {MAX_NOTE_LENGTH} from '../../../domain/activityLog';
import {getActivityName} from '../../../i18n/activities';
import {logActivity} from '../logActions';
import type {LogSheetProps} from '../types';

export function CharitySheet({activityType, date, onClose}: LogSheetProps) {
  const {t} = useTranslation();
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: {note: ''},
  });

  const submitCharity = handleSubmit(async ({note}) => {
    const draft = {typeCode: activityType.code, activityDate: date, note};
    if (await logActivity(draft, message => setError('note', {message}))) {
      onClose();
    }
  });

  return (
    <Sheet
      title={getActivityName(activityType)}
      message={t('today.charitySheet.message')}
      isDismissible={!formState.isDirty}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="note"
        label={t('today.charitySheet.label')}
        placeholder={t('today.charitySheet.placeholder')}
        hint={t('today.charitySheet.hint')}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitCharity()}
      />
      <Button
        label={t('today.charitySheet.submit')}
        isLoading={formState.isSubmitting}
        onPress={submitCharity}
      />
      <Button variant="tonal" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
