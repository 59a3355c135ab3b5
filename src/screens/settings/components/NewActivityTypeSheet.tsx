import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/fields/FormTextField';
import {Coin, Refresh} from '../../../constants/icons';
import {useCreateActivityType} from '../../../hooks/useActivityTypes';
import {notifySuccess} from '../../../services/toast';
import {setServerError} from '../../../validation/serverErrors';
import {
  MAX_ACTIVITY_LABEL_LENGTH,
  newActivityTypeSchema,
} from '../../../validation/settings';
import {FormSheet} from './FormSheet';

export function NewActivityTypeSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const creation = useCreateActivityType();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(newActivityTypeSchema),
    defaultValues: {label: '', coins: '10', maxPerDay: '1'},
  });

  const submitForm = handleSubmit(fields =>
    creation.mutate(fields, {
      onSuccess: ({label}) => {
        notifySuccess(t('settings.activityTypes.added', {name: label}));
        onClose();
      },
      onError: error => setServerError(setError, error, ['label']),
    }),
  );

  return (
    <FormSheet
      title={t('settings.activityTypes.add')}
      message={t('settings.activityTypes.addHelp')}
      control={control}
      isSaving={creation.isPending}
      onSave={submitForm}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        label={t('settings.activityTypes.label')}
        placeholder={t('settings.activityTypes.labelPlaceholder')}
        maxLength={MAX_ACTIVITY_LABEL_LENGTH}
      />
      <FormTextField
        control={control}
        name="coins"
        label={t('settings.activityTypes.coins')}
        icon={Coin}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="maxPerDay"
        label={t('settings.activityTypes.maxPerDay')}
        icon={Refresh}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
