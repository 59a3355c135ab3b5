import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {Card} from '../../../components/base/Card';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorBanner} from '../../../components/states/ErrorBanner';
import {UnsavedChangesGuard} from '../../../components/fields/UnsavedChangesGuard';
import {useGoBackWhen} from '../../../hooks/useGoBackWhen';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSavePrayerSettings} from '../../../hooks/usePrayerSettings';
import type {Schemas} from '../../../services/apiTypes';
import {notifySuccess} from '../../../services/toast';
import {
  buildFormValues,
  prayerSettingsSchema,
} from '../../../validation/prayerSettings';
import {CalculationFields} from './CalculationFields';
import {PrayerTimesPreview} from './PrayerTimesPreview';
import {RemoveSettingsButton} from './RemoveSettingsButton';

type PrayerSettingsFormProps = {
  schoolId: string;
  school: Schemas['SchoolPrayerSettings'];
};

export function PrayerSettingsForm({
  schoolId,
  school,
}: PrayerSettingsFormProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const saveSettings = useSavePrayerSettings(schoolId);
  const {control, formState, handleSubmit, setValue, watch} = useForm({
    resolver: zodResolver(prayerSettingsSchema),
    mode: 'onTouched',
    values: buildFormValues(school.settings),
    resetOptions: {keepDirtyValues: true},
  });
  const draftSettings = prayerSettingsSchema.safeParse(watch()).data;

  const submitForm = handleSubmit(settings =>
    saveSettings.mutate(settings, {
      onSuccess: () => notifySuccess(t('prayerTimes.saved')),
    }),
  );

  useGoBackWhen(saveSettings.isSuccess);

  return (
    <>
      <CalculationFields control={control} />
      {draftSettings ? (
        <PrayerTimesPreview
          settings={draftSettings}
          school={school}
          onAdjust={(prayer, minutes) =>
            setValue(`adjustments.${prayer}`, minutes, {shouldDirty: true})
          }
        />
      ) : (
        <Card>
          <EmptyState
            isCompact
            title={t('prayerTimes.previewEmptyTitle')}
            message={t('prayerTimes.previewEmptyMessage')}
          />
        </Card>
      )}
      <ErrorBanner error={saveSettings.error} onRetry={submitForm} />
      <Button
        label={t('prayerTimes.save')}
        isDisabled={!isOnline}
        isLoading={saveSettings.isPending}
        onPress={submitForm}
        className="mt-auto"
      />
      <RemoveSettingsButton school={school} schoolId={schoolId} />
      <UnsavedChangesGuard
        hasChanges={formState.isDirty && !saveSettings.isSuccess}
      />
    </>
  );
}
