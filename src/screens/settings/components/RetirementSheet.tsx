import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {ActivityType} from '../../../domain/activityType';
import {useUpdateActivityType} from '../../../hooks/useActivityTypes';
import {notifySuccess} from '../../../services/toast';

type RetirementSheetProps = {activityType: ActivityType; onClose: () => void};

/** Retires `activityType`, or restores it if it is retired. */
export function RetirementSheet({activityType, onClose}: RetirementSheetProps) {
  const {t} = useTranslation();
  const {code, label: name, retiredFrom} = activityType;
  const update = useUpdateActivityType(code);
  const action = retiredFrom ? 'restoration' : 'retirement';

  function toggleRetirement() {
    update.mutate(
      {isRetired: action === 'retirement'},
      {
        onSuccess: () => {
          notifySuccess(t(`settings.activityTypes.${action}.done`, {name}));
          onClose();
        },
      },
    );
  }

  return (
    <ConfirmSheet
      isDestructive={action === 'retirement'}
      title={t(`settings.activityTypes.${action}.title`, {name})}
      message={t(`settings.activityTypes.${action}.message`)}
      confirmLabel={t(`settings.activityTypes.${action}.confirm`)}
      isLoading={update.isPending}
      error={update.error}
      onConfirm={toggleRetirement}
      onClose={onClose}
    />
  );
}
