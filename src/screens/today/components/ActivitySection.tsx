import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/base/Banner';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {SegmentedControl} from '../../../components/base/SegmentedControl';
import {Moon} from '../../../constants/icons';
import {addCalendarDays, type LocalDate} from '../../../domain/localDate';
import {
  getSeasonPhase,
  isLoggableDate,
  type SeasonDates,
} from '../../../domain/season';
import {useSelectedDate} from '../hooks/useSelectedDate';
import {Checklist} from './Checklist';
import {StreakHint} from './StreakHint';

type ActivitySectionProps = {season: SeasonDates; today: LocalDate};

export function ActivitySection({season, today}: ActivitySectionProps) {
  const {t} = useTranslation();
  const {selectedDate, selectDate} = useSelectedDate(season, today);

  if (getSeasonPhase(season, today) === 'before') {
    return (
      <>
        <SectionHeader title={t('today.activities')} />
        <Banner tone="info" icon={Moon} message={t('today.opensOnDayOne')} />
        <Checklist season={season} date={season.startDate} isDisabled />
      </>
    );
  }
  if (selectedDate === null) {
    return null;
  }
  const dayOptions = [
    {value: addCalendarDays(today, -1), label: t('today.yesterday')},
    {value: today, label: t('today.today')},
  ].map(option => ({
    ...option,
    isDisabled: !isLoggableDate(season, option.value, today),
  }));
  return (
    <>
      <SectionHeader title={t('today.activities')}>
        <SegmentedControl
          options={dayOptions}
          value={selectedDate}
          onChange={selectDate}
        />
      </SectionHeader>
      <StreakHint date={selectedDate} isToday={selectedDate === today} />
      <Checklist season={season} date={selectedDate} isDisabled={false} />
    </>
  );
}
