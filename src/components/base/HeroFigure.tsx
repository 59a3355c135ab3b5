import {View} from 'react-native';
import {AppText} from './AppText';

type HeroFigureProps = {
  label: string;
  value: string | number;
  variant?: 'heading' | 'display';
  className?: string;
};

/** A value over its label, for a HeroCard. */
export function HeroFigure({
  label,
  value,
  variant = 'heading',
  className,
}: HeroFigureProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} className={className}>
      <AppText variant={variant} color="white">
        {value}
      </AppText>
      <AppText variant="caption" color="heroMuted">
        {label}
      </AppText>
    </View>
  );
}
