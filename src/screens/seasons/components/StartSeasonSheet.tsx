import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {IconDisc} from '../../../components/base/IconDisc';
import {SegmentedControl} from '../../../components/base/SegmentedControl';
import {Archive, Coin, People} from '../../../constants/icons';
import {useStartNextSeason} from '../../../hooks/useSeasons';
import {formatDate} from '../../../i18n/dates';
import type {Schemas} from '../../../services/apiTypes';
import {notifySuccess} from '../../../services/toast';

const effects = [
  {key: 'students', icon: People},
  {key: 'wallets', icon: Coin},
  {key: 'results', icon: Archive},
] as const;

type StartSeasonSheetProps = {
  nextSeason: Schemas['NextSeason'];
  onClose: () => void;
};

export function StartSeasonSheet({nextSeason, onClose}: StartSeasonSheetProps) {
  const {t} = useTranslation();
  const startNextSeason = useStartNextSeason();
  const [startDate, setStartDate] = useState(nextSeason.expectedStartDate);

  function confirmStart() {
    startNextSeason.mutate(startDate, {
      onSuccess: ({hijriYear}) => {
        notifySuccess(t('seasons.started', {year: hijriYear}));
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      title={t('seasons.startTitle', {year: nextSeason.hijriYear})}
      message={t('seasons.startMessage')}
      confirmLabel={t('seasons.confirmStart')}
      isLoading={startNextSeason.isPending}
      error={startNextSeason.error}
      onConfirm={confirmStart}
      onClose={onClose}>
      {effects.map(({key, icon}) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconDisc icon={icon} size={36} />
          <AppText className="flex-1">{t(`seasons.effects.${key}`)}</AppText>
        </View>
      ))}
      <View className="mt-1 gap-2">
        <AppText variant="label">
          {t('seasons.firstDay', {date: formatDate(startDate, 'fullDate')})}
        </AppText>
        <SegmentedControl
          surface="card"
          options={nextSeason.startDates.map(date => ({
            value: date,
            label: formatDate(date, 'dayMonth'),
          }))}
          value={startDate}
          onChange={setStartDate}
        />
        <AppText variant="caption" color="muted">
          {t('seasons.firstDayHint')}
        </AppText>
      </View>
    </ConfirmSheet>
  );
}
