import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Icon} from '../../../components/base/Icon';
import {IconDisc} from '../../../components/base/IconDisc';
import {Tag} from '../../../components/base/Tag';
import {getClub} from '../../../constants/clubs';
import {ArrowRight2, ClipboardText, Clock} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useDraftCount} from '../../../hooks/useScoreDrafts';
import type {Assessment} from '../../../services/assessments';
import {describeAssessment} from '../describeAssessment';
import {ScoreSummaryBar} from './ScoreSummaryBar';

const ALL_CLUBS_DISC = {icon: ClipboardText, color: discColors.lavender};

type AssessmentCardProps = {assessment: Assessment; onPress: () => void};

export function AssessmentCard({assessment, onPress}: AssessmentCardProps) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const unsavedCount =
    useDraftCount(assessment.id, 'queued') +
    useDraftCount(assessment.id, 'failed');
  const {icon, color} = assessment.clubId
    ? getClub(assessment.clubId)
    : ALL_CLUBS_DISC;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="active:opacity-70">
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          {!isNarrow && <IconDisc icon={icon} backgroundColor={color} />}
          <View className="flex-1">
            <AppText variant="heading">{assessment.title}</AppText>
            <AppText variant="caption" color="muted">
              {describeAssessment(assessment)}
            </AppText>
          </View>
          <Icon glyph={ArrowRight2} variant="Linear" size={18} color="muted" />
        </View>
        <ScoreSummaryBar assessmentId={assessment.id} />
        {unsavedCount > 0 && (
          <Tag
            tone="warning"
            icon={Clock}
            label={t('assessments.unsavedCount', {count: unsavedCount})}
            className="self-start"
          />
        )}
      </Card>
    </Pressable>
  );
}
