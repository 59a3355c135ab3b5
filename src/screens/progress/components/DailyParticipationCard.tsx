import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {SectionHeader} from '../../../components/base/SectionHeader';
import type {Progress} from '../../../services/progress';
import {DailyChart} from './DailyChart';

export function DailyParticipationCard({progress}: {progress: Progress}) {
  const {t} = useTranslation();
  const [touchedDay, setTouchedDay] = useState<number>();
  const {dailySeries, activeStudentCount, averagePercentage} = progress;
  const selected =
    dailySeries.find(({ramadanDay}) => ramadanDay === touchedDay) ??
    dailySeries.at(-1);
  if (!selected) {
    return null;
  }
  const title = t('progress.chart.title');
  const valueText = t('progress.chart.value', {
    day: selected.ramadanDay,
    percentage: selected.percentage,
    participantCount: selected.participantCount,
    studentCount: activeStudentCount,
  });
  return (
    <Card className="gap-3">
      <View>
        <SectionHeader title={title}>
          <AppText variant="caption" color="muted">
            {t('progress.chart.average', {percentage: averagePercentage})}
          </AppText>
        </SectionHeader>
        <View className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full bg-accent" />
          <AppText
            variant="captionStrong"
            color="accentText"
            className="shrink">
            {valueText}
          </AppText>
        </View>
      </View>
      <DailyChart
        label={title}
        valueText={valueText}
        percentages={dailySeries.map(({percentage}) => percentage)}
        selectedDay={selected.ramadanDay}
        onSelectDay={setTouchedDay}
      />
    </Card>
  );
}
