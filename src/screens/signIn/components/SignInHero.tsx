import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Lantern} from '../../../assets/Lantern';
import {NightSky} from '../../../assets/NightSky';
import {AppText} from '../../../components/base/AppText';
import {LanguageButton} from './LanguageButton';

/** The height that the form and the title need. The lantern takes what is left. */
const RESERVED_HEIGHT = 635;

export function SignInHero() {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const lanternSize = Math.min(
    210,
    Math.max(96, height - top - RESERVED_HEIGHT),
  );
  return (
    <View className="grow items-center pb-14">
      <NightSky />
      <View className="absolute start-4 opacity-50">
        <Lantern size={lanternSize * 0.45} cordLength={top + 76} />
      </View>
      <View className="absolute end-5 opacity-40">
        <Lantern
          size={lanternSize * 0.38}
          cordLength={top + lanternSize * 0.68}
        />
      </View>
      <Lantern size={lanternSize} cordLength={top + lanternSize * 0.45} />
      <View className="max-h-12 grow" />
      <AppText
        role="heading"
        variant="display"
        color="white"
        style={styles.appName}>
        {t('signIn.appName')}
      </AppText>
      <AppText color="heroMuted" className="px-5 text-center">
        {t('signIn.tagline')}
      </AppText>
      <View className="absolute end-4" style={{top: top + 4}}>
        <LanguageButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({appName: {fontSize: 34, lineHeight: 50}});
