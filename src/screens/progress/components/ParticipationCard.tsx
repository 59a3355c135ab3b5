import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {HeroCard} from '../../../components/base/HeroCard';
import {Tag} from '../../../components/base/Tag';
import {Cup} from '../../../constants/icons';
import type {Progress} from '../../../services/progress';
import {PercentageRing} from './PercentageRing';

/** With less width than this, at a font scale of 1, the text moves under the ring. */
const TEXT_MIN_WIDTH = 128;

/** Today's participation, or the month's average once Ramadan has ended. */
export function ParticipationCard({progress}: {progress: Progress}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {
    participation,
    activeStudentCount,
    averagePercentage,
    institutionRank,
  } = progress;
  return (
    <HeroCard className="flex-row flex-wrap items-center gap-3.5 p-4">
      <PercentageRing
        percentage={participation?.percentage ?? averagePercentage}
      />
      <View
        className="shrink grow items-start gap-0.5"
        style={{flexBasis: TEXT_MIN_WIDTH * fontScale}}>
        <AppText role="heading" variant="heading" color="white">
          {t(
            participation
              ? 'progress.participation.today'
              : 'progress.participation.month',
          )}
        </AppText>
        <AppText variant="caption" color="heroMuted">
          {participation
            ? t('progress.participation.loggedCount', {
                participantCount: participation.participantCount,
                count: activeStudentCount,
              })
            : t('progress.participation.monthDetail')}
        </AppText>
        {institutionRank && (
          <Tag
            tone="hero"
            icon={Cup}
            label={t('progress.participation.rank', {
              rank: t('progress.participation.position', {
                count: institutionRank.rank,
                ordinal: true,
              }),
              count: institutionRank.institutionCount,
            })}
            className="mt-2"
          />
        )}
      </View>
    </HeroCard>
  );
}
