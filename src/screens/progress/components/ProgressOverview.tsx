import {useTranslation} from 'react-i18next';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {SegmentedControl} from '../../../components/base/SegmentedControl';
import type {InactivePeriod, Progress} from '../../../services/progress';
import {DailyParticipationCard} from './DailyParticipationCard';
import {ParticipationCard} from './ParticipationCard';

type ProgressOverviewProps = {
  progress: Progress;
  period: InactivePeriod;
  onChangePeriod: (period: InactivePeriod) => void;
};

/** Everything above the list of inactive students. Empty before day 1. */
export function ProgressOverview({
  progress,
  period,
  onChangePeriod,
}: ProgressOverviewProps) {
  const {t} = useTranslation();
  const {dailySeries, inactive} = progress;
  if (dailySeries.length === 0) {
    return null;
  }
  return (
    <>
      <ParticipationCard progress={progress} />
      <DailyParticipationCard progress={progress} />
      {inactive && (
        <SectionHeader title={t('progress.inactive.title')}>
          <SegmentedControl<InactivePeriod>
            options={[
              {
                value: 1,
                label: t('progress.inactive.oneDay', {
                  studentCount: inactive.oneDay.studentCount,
                }),
              },
              {
                value: 3,
                label: t('progress.inactive.threeDays', {
                  studentCount: inactive.threeDays.studentCount,
                }),
              },
            ]}
            value={period}
            onChange={onChangePeriod}
          />
        </SectionHeader>
      )}
    </>
  );
}
