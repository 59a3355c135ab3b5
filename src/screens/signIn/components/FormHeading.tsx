import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';

export function FormHeading({title, prompt}: {title: string; prompt: string}) {
  return (
    <View className="gap-1 pb-2">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="muted">{prompt}</AppText>
    </View>
  );
}
