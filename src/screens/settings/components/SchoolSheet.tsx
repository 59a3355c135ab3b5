import {zodResolver} from '@hookform/resolvers/zod';
import type {PropsWithChildren} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/fields/FormTextField';
import {Buildings} from '../../../constants/icons';
import {useSaveSchool} from '../../../hooks/useSchools';
import type {School} from '../../../services/schools';
import {notifySuccess} from '../../../services/toast';
import {setServerError} from '../../../validation/serverErrors';
import {
  MAX_SCHOOL_NAME_LENGTH,
  schoolSchema,
} from '../../../validation/settings';
import {FormSheet} from './FormSheet';

type SchoolSheetProps = PropsWithChildren<{
  school?: School;
  onClose: () => void;
}>;

/** Renames `school`, or adds one. `children` follow the Save button. */
export function SchoolSheet({school, onClose, children}: SchoolSheetProps) {
  const {t} = useTranslation();
  const save = useSaveSchool(school?.id);
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(schoolSchema),
    defaultValues: {name: school?.name ?? ''},
  });

  const submitForm = handleSubmit(fields =>
    save.mutate(fields, {
      onSuccess: () => {
        notifySuccess(t('settings.schools.saved'));
        onClose();
      },
      onError: error => setServerError(setError, error, ['name']),
    }),
  );

  return (
    <FormSheet
      title={t(school ? 'settings.schools.edit' : 'settings.schools.add')}
      control={control}
      isSaving={save.isPending}
      footer={children}
      onSave={submitForm}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('settings.schools.name')}
        icon={Buildings}
        maxLength={MAX_SCHOOL_NAME_LENGTH}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
