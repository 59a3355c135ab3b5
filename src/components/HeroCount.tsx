import {View} from 'react-native';
import {getLanguage} from '../i18n';
import {AppText} from './AppText';

/** A large number over its label, for a HeroCard. */
export function HeroCount({label, count}: {label: string; count: number}) {
  // Arabic uses the English format, which has Latin digits.
  const locale = getLanguage() === 'id' ? 'id' : 'en';
  return (
    <View accessible aria-label={`${label}: ${count}`}>
      <AppText variant="display" color="white">
        {count.toLocaleString(locale)}
      </AppText>
      <AppText variant="caption" color="heroMuted">
        {label}
      </AppText>
    </View>
  );
}
