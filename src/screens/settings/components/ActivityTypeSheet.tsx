import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {FormTextField} from '../../../components/fields/FormTextField';
import {Coin} from '../../../constants/icons';
import {useUpdateActivityType} from '../../../hooks/useActivityTypes';
import {getActivityName} from '../../../i18n/activities';
import type {Schemas} from '../../../services/apiTypes';
import {notifySuccess} from '../../../services/toast';
import {setServerError} from '../../../validation/serverErrors';
import {
  activityTypeSchema,
  MAX_ACTIVITY_LABEL_LENGTH,
} from '../../../validation/settings';
import {FormSheet} from './FormSheet';

type ActivityTypeSheetProps = {
  activityType: Schemas['ActivityType'];
  /** The value in force tomorrow. */
  coins: number;
  onRetire: () => void;
  onClose: () => void;
};

export function ActivityTypeSheet({
  activityType,
  coins,
  onRetire,
  onClose,
}: ActivityTypeSheetProps) {
  const {t} = useTranslation();
  const {code, label, isCustom, needsQuantity} = activityType;
  const update = useUpdateActivityType(code);
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(activityTypeSchema),
    defaultValues: {label, coins: String(coins)},
  });

  const submitForm = handleSubmit(fields =>
    update.mutate(isCustom ? fields : {coins: fields.coins}, {
      onSuccess: () => {
        notifySuccess(t('settings.activityTypes.saved'));
        onClose();
      },
      onError: error => setServerError(setError, error, ['label', 'coins']),
    }),
  );

  return (
    <FormSheet
      title={getActivityName(activityType)}
      message={t('settings.activityTypes.sheetHelp')}
      control={control}
      isSaving={update.isPending}
      footer={
        isCustom && (
          <Button
            variant="destructive"
            label={t('settings.activityTypes.retire')}
            isDisabled={update.isPending}
            onPress={onRetire}
          />
        )
      }
      onSave={submitForm}
      onClose={onClose}>
      {isCustom && (
        <FormTextField
          control={control}
          name="label"
          label={t('settings.activityTypes.label')}
          maxLength={MAX_ACTIVITY_LABEL_LENGTH}
        />
      )}
      <FormTextField
        control={control}
        name="coins"
        label={t(
          needsQuantity
            ? 'settings.activityTypes.coinsPerPage'
            : 'settings.activityTypes.coins',
        )}
        icon={Coin}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
