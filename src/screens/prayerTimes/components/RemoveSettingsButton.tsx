import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useDeletePrayerSettings} from '../../../hooks/usePrayerSettings';
import type {Schemas} from '../../../services/apiTypes';
import {notifySuccess} from '../../../services/toast';

type RemoveSettingsButtonProps = {
  schoolId: string;
  school: Schemas['SchoolPrayerSettings'];
};

/** Renders no button for a school without settings. */
export function RemoveSettingsButton({
  schoolId,
  school,
}: RemoveSettingsButtonProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const deleteSettings = useDeletePrayerSettings(schoolId);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    deleteSettings.reset();
  }

  function removeSettings() {
    deleteSettings.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        notifySuccess(t('prayerTimes.removed'));
      },
    });
  }

  return (
    <>
      {school.settings && (
        <Button
          variant="destructive"
          label={t('prayerTimes.remove')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('prayerTimes.removeTitle')}
          message={t('prayerTimes.removeMessage', {school: school.schoolName})}
          confirmLabel={t('prayerTimes.remove')}
          isLoading={deleteSettings.isPending}
          error={deleteSettings.error}
          onConfirm={removeSettings}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
