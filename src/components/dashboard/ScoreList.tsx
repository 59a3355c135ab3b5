import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AssessmentScore} from '../../domain/studentData';
import {AppText} from '../base/AppText';
import {Card} from '../base/Card';

export function ScoreList({scores}: {scores: AssessmentScore[]}) {
  const {t} = useTranslation();
  return (
    <Card hasVerticalPadding={false}>
      <View className="gap-1 py-2">
        {scores.map(({assessmentId, title, score, maxScore}) => (
          <View
            key={assessmentId}
            accessible
            aria-label={t('today.dashboard.scoreLabel', {
              title,
              score: Number(score),
              maxScore,
            })}
            className="flex-row items-center gap-3">
            <AppText numberOfLines={2} className="flex-1">
              {title}
            </AppText>
            <AppText variant="label">{`${Number(score)}/${maxScore}`}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
