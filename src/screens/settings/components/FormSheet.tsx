import type {PropsWithChildren, ReactNode} from 'react';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/base/Button';
import {FormErrorBanner} from '../../../components/fields/FormErrorBanner';
import {Sheet} from '../../../components/sheets/Sheet';

type FormSheetProps<Values extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  message?: string;
  control: Control<Values, unknown, Output>;
  isSaving: boolean;
  /** Shown under the Save button until the form is edited. */
  footer?: ReactNode;
  onSave: () => void;
  onClose: () => void;
}>;

/** A short form in a sheet. `children` are its fields. Once edited, only its buttons close it. */
export function FormSheet<Values extends FieldValues, Output>({
  control,
  isSaving,
  footer,
  onSave,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const {t} = useTranslation();
  const {isDirty} = useFormState({control});
  return (
    <Sheet isDismissible={!isSaving && !isDirty} {...sheetProps}>
      <View className="gap-1.5">{children}</View>
      <FormErrorBanner control={control} />
      <Button label={t('common.save')} isLoading={isSaving} onPress={onSave} />
      {isDirty ? (
        <Button
          variant="tonal"
          label={t('common.cancel')}
          isDisabled={isSaving}
          onPress={sheetProps.onClose}
        />
      ) : (
        footer
      )}
    </Sheet>
  );
}
