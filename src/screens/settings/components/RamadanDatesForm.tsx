import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {Card} from '../../../components/base/Card';
import {DateField} from '../../../components/fields/DateField';
import {ErrorBanner} from '../../../components/states/ErrorBanner';
import {SegmentedControl} from '../../../components/base/SegmentedControl';
import {UnsavedChangesGuard} from '../../../components/fields/UnsavedChangesGuard';
import {addCalendarDays} from '../../../domain/localDate';
import type {SeasonDates} from '../../../domain/season';
import {useGoBackWhen} from '../../../hooks/useGoBackWhen';
import {useChangeSeasonDates} from '../../../hooks/useInstitution';
import type {Institution} from '../../../services/institution';
import {notifySuccess} from '../../../services/toast';
import {SeasonCard} from './SeasonCard';

const DAY_COUNTS = [29, 30];

export function RamadanDatesForm({
  institution: {season, today},
}: {
  institution: Institution;
}) {
  const {t} = useTranslation();
  const change = useChangeSeasonDates();
  const [edits, setEdits] = useState<Partial<SeasonDates>>({});
  const editedSeason = {...season, ...edits};
  const {startDate, dayCount} = editedSeason;
  const hasChanges =
    startDate !== season.startDate || dayCount !== season.dayCount;
  useGoBackWhen(change.isSuccess);

  function editDates(dates: Partial<SeasonDates>) {
    setEdits({...edits, ...dates});
  }

  function moveStart(dayOffset: number) {
    editDates({startDate: addCalendarDays(startDate, dayOffset)});
  }

  function saveDates() {
    change.mutate(
      {startDate, dayCount},
      {onSuccess: () => notifySuccess(t('settings.dates.saved'))},
    );
  }

  return (
    <>
      <SeasonCard season={editedSeason} today={today} />
      <Card>
        <DateField
          label={t('settings.dates.startDate')}
          value={startDate}
          onChange={date => editDates({startDate: date})}
        />
        <View className="-mt-2 flex-row flex-wrap gap-2">
          <Button
            isCompact
            variant="tonal"
            label={t('settings.dates.earlier')}
            onPress={() => moveStart(-1)}
            className="grow"
          />
          <Button
            isCompact
            variant="tonal"
            label={t('settings.dates.later')}
            onPress={() => moveStart(1)}
            className="grow"
          />
        </View>
        <AppText variant="label" className="mb-1.5 mt-5">
          {t('settings.dates.length')}
        </AppText>
        <SegmentedControl
          surface="card"
          options={DAY_COUNTS.map(value => ({
            value,
            label: t('settings.dates.dayCount', {dayCount: value}),
          }))}
          value={dayCount}
          onChange={value => editDates({dayCount: value})}
        />
      </Card>
      <AppText variant="caption" color="muted" className="px-1">
        {t('settings.dates.help')}
      </AppText>
      <ErrorBanner error={change.error} />
      <Button
        label={t('common.save')}
        isDisabled={!hasChanges}
        isLoading={change.isPending}
        onPress={saveDates}
      />
      <UnsavedChangesGuard hasChanges={hasChanges && !change.isSuccess} />
    </>
  );
}
