import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import {Banner} from '../../../components/base/Banner';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ScoreList} from '../../../components/dashboard/ScoreList';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {ClipboardText, CloudCross} from '../../../constants/icons';
import {listDayRecords, type DayRecord} from '../../../domain/monthRecord';
import {calculateQuranProgress} from '../../../domain/quranProgress';
import {isLoggableDate, type SeasonDates} from '../../../domain/season';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useToday} from '../../../hooks/useToday';
import {
  selectCountedLogs,
  selectScores,
  useStudentStore,
} from '../../../store/studentStore';
import {ActivityTotals} from './ActivityTotals';
import {DaySheet} from './DaySheet';
import {MonthCalendar} from './MonthCalendar';
import {QuranProgressCard} from './QuranProgressCard';

export function SeasonRecord({season}: {season: SeasonDates}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const logs = useStudentStore(useShallow(selectCountedLogs));
  const scores = useStudentStore(selectScores);
  const [selectedDay, setSelectedDay] = useState<DayRecord | null>(null);
  return (
    <>
      {!isOnline && (
        <Banner icon={CloudCross} message={t('myRamadan.offline')} />
      )}
      <QuranProgressCard
        progress={calculateQuranProgress(season, logs, today)}
      />
      <MonthCalendar
        days={listDayRecords(season, logs, today)}
        onSelect={setSelectedDay}
      />
      <ActivityTotals logs={logs} />
      <SectionHeader title={t('myRamadan.scores')} />
      {scores.length > 0 ? (
        <ScoreList scores={scores} />
      ) : (
        <RowGroup>
          <ListRow
            icon={ClipboardText}
            title={t('myRamadan.noScores')}
            subtitle={t('myRamadan.noScoresMessage')}
          />
        </RowGroup>
      )}
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          isLoggable={isLoggableDate(season, selectedDay.date, today)}
          onClose={() => setSelectedDay(null)}
        />
      )}
    </>
  );
}
