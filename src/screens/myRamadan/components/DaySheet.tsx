import {compareAsc} from 'date-fns/compareAsc';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {EmptyState} from '../../../components/states/EmptyState';
import {LogEntryRow} from '../../../components/activities/LogEntryRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {Sheet} from '../../../components/sheets/Sheet';
import {Tag} from '../../../components/base/Tag';
import {isCountedLog} from '../../../domain/activityLog';
import type {DayRecord} from '../../../domain/monthRecord';
import {useOpenDay} from '../../../hooks/useOpenDay';
import {formatDate} from '../../../i18n/dates';
import {
  selectActivityTypes,
  useStudentStore,
} from '../../../store/studentStore';
import {formatLogTotals} from '../formatTotals';

type DaySheetProps = {day: DayRecord; isLoggable: boolean; onClose: () => void};

export function DaySheet({day, isLoggable, onClose}: DaySheetProps) {
  const {t} = useTranslation();
  const openDay = useOpenDay();
  const activityTypes = useStudentStore(selectActivityTypes);
  const logs = useStudentStore(state => state.logs)
    .filter(log => log.activityDate === day.date && log.deletedAt === null)
    .sort((first, second) => compareAsc(first.clientTime, second.clientTime));
  const getTypeLabel = (typeCode: string) =>
    activityTypes.find(({code}) => code === typeCode)?.label ?? typeCode;
  return (
    <Sheet
      title={t('myRamadan.day', {day: day.ramadanDay})}
      message={formatDate(day.date, 'weekdayDayMonth')}
      onClose={onClose}>
      {logs.length === 0 ? (
        <EmptyState
          isCompact
          title={t('myRamadan.status.empty')}
          message={t('myRamadan.emptyDayMessage')}
        />
      ) : (
        <>
          <Tag
            label={formatLogTotals(logs.filter(isCountedLog))}
            className="self-start"
          />
          <RowGroup>
            {logs.map(log => (
              <LogEntryRow
                key={log.id}
                log={log}
                typeLabel={getTypeLabel(log.typeCode)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {isLoggable && (
        <Button
          label={t('myRamadan.logActivities')}
          onPress={() => {
            onClose();
            openDay(day.date);
          }}
        />
      )}
    </Sheet>
  );
}
