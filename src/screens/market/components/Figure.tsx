import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';

export function Figure({label, value}: {label: string; value: string}) {
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      className="grow items-center">
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}
