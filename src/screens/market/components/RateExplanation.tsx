import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {ProgressBar} from '../../../components/base/ProgressBar';
import {getTrend} from '../../../domain/rates';
import type {Schemas} from '../../../services/apiTypes';

type RateExplanationProps = {coin: Schemas['ClubRate']; meanLogCount: number};

export function RateExplanation({coin, meanLogCount}: RateExplanationProps) {
  const {t} = useTranslation();
  const reason =
    meanLogCount === 0
      ? 'idle'
      : getTrend(Number(coin.rate) - Number(coin.baseRate));
  const bars = [
    {label: t('market.clubActivities'), value: coin.logCount},
    {label: t('market.averageActivities'), value: meanLogCount},
  ];
  return (
    <Card className="gap-3">
      <AppText>{t(`market.reasons.${reason}`)}</AppText>
      {bars.map(({label, value}) => (
        <View key={label} className="gap-1.5">
          <View accessible className="flex-row justify-between gap-3">
            <AppText variant="caption" color="muted" className="shrink">
              {label}
            </AppText>
            <AppText variant="captionStrong">
              {Number(value.toFixed(1))}
            </AppText>
          </View>
          <ProgressBar
            label={label}
            value={value}
            max={Math.max(coin.logCount, meanLogCount)}
          />
        </View>
      ))}
    </Card>
  );
}
