import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';

import {ActivityIcon} from '../../../components/activities/ActivityIcon';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import type {LocalDate} from '../../../domain/localDate';
import {listDayRecords, sumLogs} from '../../../domain/monthRecord';
import {PRAYERS} from '../../../domain/prayerTimes';
import type {Season} from '../../../domain/studentData';
import {selectCountedLogs, useStudentStore} from '../../../store/studentStore';

type EidSummaryProps = {season: Season; today: LocalDate};

export function EidSummary({season, today}: EidSummaryProps) {
  const {t} = useTranslation();
  const logs = useStudentStore(useShallow(selectCountedLogs));
  const sumTypes = (...typeCodes: string[]) =>
    sumLogs(logs.filter(log => typeCodes.includes(log.typeCode)));
  const streakDays = listDayRecords(season, logs, today).filter(
    day => day.status === 'streak',
  );
  const totals = [
    {name: 'prayers', iconCode: 'fajr', value: sumTypes(...PRAYERS).logCount},
    {name: 'fasts', iconCode: 'fast', value: sumTypes('fast').logCount},
    {name: 'pages', iconCode: 'quran', value: sumTypes('quran').quantity},
    {name: 'charity', iconCode: 'charity', value: sumTypes('charity').logCount},
  ] as const;
  return (
    <Card className="gap-4">
      <View>
        <AppText role="heading" variant="heading">
          {t('today.eid.title')}
        </AppText>
        <AppText variant="caption" color="muted">
          {`${t('today.coinCount', {count: sumLogs(logs).coins})} · ${t('today.eid.streakDays', {count: streakDays.length})}`}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-y-4">
        {totals.map(({name, iconCode, value}) => (
          <View
            key={name}
            accessible
            aria-label={`${t(`today.eid.${name}`)}: ${value}`}
            className="w-1/2 flex-row flex-wrap items-center gap-x-2">
            <ActivityIcon typeCode={iconCode} size={36} />
            <View className="grow basis-16">
              <AppText variant="heading">{value}</AppText>
              <AppText variant="caption" color="muted">
                {t(`today.eid.${name}`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
