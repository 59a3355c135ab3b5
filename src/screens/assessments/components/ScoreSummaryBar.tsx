import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {ProgressBar} from '../../../components/base/ProgressBar';
import {SkeletonBlock} from '../../../components/states/Skeleton';
import {FIXED_BAR_FONT_SCALE} from '../../../constants/typography';
import {useScoreSummaries} from '../../../hooks/useScores';

const captionProps = {
  variant: 'caption',
  color: 'muted',
  maxFontSizeMultiplier: FIXED_BAR_FONT_SCALE,
} as const;

/** The count and the average of an assessment's scores. */
export function ScoreSummaryBar({assessmentId}: {assessmentId: string}) {
  const {t} = useTranslation();
  const {data: summaries, isFetching} = useScoreSummaries();
  const summary = summaries?.find(item => item.assessmentId === assessmentId);
  if (!summary) {
    return (
      isFetching && (
        <View className="gap-2 pt-0.5">
          <SkeletonBlock className="h-3 w-1/3 rounded-full" />
          <SkeletonBlock className="h-1.5 rounded-full" />
        </View>
      )
    );
  }
  const {scoredCount, studentCount, averageScore} = summary;
  const countLabel = t('assessments.scoredCount', {scoredCount, studentCount});
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText {...captionProps}>{countLabel}</AppText>
        {averageScore !== null && (
          <AppText {...captionProps}>
            {t('assessments.average', {averageScore})}
          </AppText>
        )}
      </View>
      <View aria-hidden>
        <ProgressBar
          label={countLabel}
          value={scoredCount}
          max={studentCount}
        />
      </View>
    </View>
  );
}
