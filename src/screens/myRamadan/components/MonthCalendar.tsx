import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {HeroCard} from '../../../components/base/HeroCard';
import {Icon} from '../../../components/base/Icon';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {Moon} from '../../../constants/icons';
import {
  FIRST_OF_LAST_TEN_NIGHTS,
  type DayRecord,
} from '../../../domain/monthRecord';
import {CalendarLegend} from './CalendarLegend';
import {DayButton} from './DayButton';

type MonthCalendarProps = {
  days: DayRecord[];
  onSelect: (day: DayRecord) => void;
};

export function MonthCalendar({days, onSelect}: MonthCalendarProps) {
  const {t} = useTranslation();
  const streakDayCount = days.filter(day => day.status === 'streak').length;
  const lastNightsIndex = FIRST_OF_LAST_TEN_NIGHTS - 1;
  return (
    <Card className="gap-2.5">
      <SectionHeader title={t('myRamadan.calendar')}>
        <AppText variant="caption" color="muted">
          {t('myRamadan.streakDayCount', {count: streakDayCount})}
        </AppText>
      </SectionHeader>
      <View className="flex-row flex-wrap">
        {days.slice(0, lastNightsIndex).map(day => (
          <DayButton key={day.date} day={day} onSelect={onSelect} />
        ))}
      </View>
      <View className="-mx-2">
        <HeroCard starCount={16} className="p-2">
          <View className="flex-row items-center gap-2 px-1.5 pb-2 pt-1.5">
            <Icon glyph={Moon} size={16} color="gold" />
            <AppText
              role="heading"
              variant="label"
              color="white"
              className="shrink">
              {t('myRamadan.lastTenNights')}
            </AppText>
          </View>
          <View className="flex-row flex-wrap">
            {days.slice(lastNightsIndex).map(day => (
              <DayButton
                isOnNightSky
                key={day.date}
                day={day}
                onSelect={onSelect}
              />
            ))}
          </View>
        </HeroCard>
      </View>
      <CalendarLegend />
    </Card>
  );
}
