import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/base/Card';
import {EmptyState} from '../../../components/states/EmptyState';
import {Calendar, SearchNormal1} from '../../../constants/icons';
import {getSeasonPhase} from '../../../domain/season';
import {formatDate} from '../../../i18n/dates';
import type {InactivePeriod, Progress} from '../../../services/progress';

type ProgressEmptyStateProps = {
  progress: Progress;
  period: InactivePeriod;
  isFiltered: boolean;
};

/** Says why no inactive student is listed. */
export function ProgressEmptyState({
  progress,
  period,
  isFiltered,
}: ProgressEmptyStateProps) {
  const {t} = useTranslation();
  const {activeStudentCount, season, today} = progress;
  const phase = getSeasonPhase(season, today);
  if (activeStudentCount === 0) {
    return isFiltered ? (
      <EmptyState
        badge={SearchNormal1}
        title={t('progress.empty.noMatchTitle')}
        message={t('progress.empty.noMatchMessage')}
      />
    ) : (
      <EmptyState
        title={t('progress.empty.noStudentsTitle')}
        message={t('progress.empty.noStudentsMessage')}
      />
    );
  }
  if (phase === 'before') {
    return (
      <EmptyState
        badge={Calendar}
        title={t('progress.empty.beforeTitle', {
          date: formatDate(season.startDate, 'weekdayDayMonth'),
        })}
        message={t('progress.empty.beforeMessage')}
      />
    );
  }
  return (
    <Card hasVerticalPadding={false}>
      {phase === 'after' ? (
        <EmptyState
          isCompact
          title={t('progress.empty.afterTitle')}
          message={t('progress.empty.afterMessage')}
        />
      ) : (
        <EmptyState
          isCompact
          title={t(
            period === 1
              ? 'progress.empty.allLoggedToday'
              : 'progress.empty.allLoggedRecently',
          )}
        />
      )}
    </Card>
  );
}
