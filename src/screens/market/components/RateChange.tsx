import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/base/AppText';
import {getRateChange, type RateTick} from '../../../domain/rates';
import {useTheme} from '../../../hooks/useTheme';

export const trendStyles = {
  up: {path: 'M5 1 9.5 9H.5Z', color: 'success', heroColor: 'accent'},
  down: {path: 'M5 9 9.5 1H.5Z', color: 'error', heroColor: 'gold'},
  flat: {
    path: 'M2 5a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
    color: 'muted',
    heroColor: 'heroMuted',
  },
} as const;

type RateChangeProps = {ticks: readonly RateTick[]; isOnHero?: boolean};

export function RateChange({ticks, isOnHero = false}: RateChangeProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {trend, percent} = getRateChange(ticks);
  const style = trendStyles[trend];
  const color = isOnHero ? style.heroColor : style.color;
  return (
    <View
      accessible
      aria-label={t(`market.trend.${trend}`, {percent})}
      className="max-w-full flex-row items-center gap-1">
      <Svg width={10} height={10}>
        <Path d={style.path} fill={colors[color]} />
      </Svg>
      <AppText
        variant={isOnHero ? 'label' : 'caption'}
        color={color}
        className="shrink">
        {t(isOnHero ? 'market.percentInDay' : 'market.percent', {percent})}
      </AppText>
    </View>
  );
}
