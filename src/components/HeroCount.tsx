import {View} from 'react-native';
import {AppText} from './AppText';

/** A large number over its label, for a HeroCard. */
export function HeroCount({label, count}: {label: string; count: number}) {
  return (
    <View accessible aria-label={`${label}: ${count}`}>
      <AppText variant="display" color="white">
        {count}
      </AppText>
      <AppText variant="caption" color="heroMuted">
        {label}
      </AppText>
    </View>
  );
}
