import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {ActivityIcon} from '../../../components/activities/ActivityIcon';
import {ProgressBar} from '../../../components/base/ProgressBar';
import {Tag} from '../../../components/base/Tag';
import {Flag, TickCircle} from '../../../constants/icons';
import {
  QURAN_PAGE_COUNT,
  type QuranProgress,
} from '../../../domain/quranProgress';
import {formatQuranPages} from '../formatTotals';

type QuranProgressProps = {progress: QuranProgress};

function PaceTag({progress}: QuranProgressProps) {
  const {t} = useTranslation();
  const {completionCount, requiredPagesPerDay} = progress;
  if (completionCount > 0) {
    return (
      <Tag
        tone="accent"
        icon={TickCircle}
        label={t('myRamadan.quran.completed', {count: completionCount})}
      />
    );
  }
  const label =
    requiredPagesPerDay === null
      ? t('myRamadan.quran.keepReading')
      : t('myRamadan.quran.pace', {count: requiredPagesPerDay});
  return <Tag tone="info" icon={Flag} label={label} />;
}

export function QuranProgressCard({progress}: QuranProgressProps) {
  const {t} = useTranslation();
  const title = t('myRamadan.quran.title');
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ActivityIcon typeCode="quran" />
        <View accessible className="flex-1">
          <AppText variant="caption" color="muted">
            {title}
          </AppText>
          <AppText variant="title">
            {formatQuranPages(progress.pagesRead)}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label={title}
        value={progress.pagesRead}
        max={QURAN_PAGE_COUNT}
      />
      <View className="items-start">
        <PaceTag progress={progress} />
      </View>
    </Card>
  );
}
