import {colorScheme, vars} from 'nativewind';
import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useColorScheme, View} from 'react-native';
import {layoutDirections, schemeColors} from '../../constants/theme';
import {createTheme, ThemeContext} from '../../hooks/useTheme';
import {useSettingsStore} from '../../store/settingsStore';

const schemeVariables = {
  light: vars(schemeColors.light),
  dark: vars(schemeColors.dark),
};

/** Applies the colour scheme and the layout direction, neither of which needs a restart. */
export function ThemeProvider({children}: PropsWithChildren) {
  const {i18n} = useTranslation();
  const appearance = useSettingsStore(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const isRtl = i18n.language === 'ar';
  const theme = useMemo(() => createTheme(scheme, isRtl), [scheme, isRtl]);

  // Native dialogs and the keyboard follow this setting.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={schemeVariables[scheme]}>
        <View
          className="flex-1 bg-page"
          style={layoutDirections[isRtl ? 'rtl' : 'ltr']}>
          {children}
        </View>
      </View>
    </ThemeContext>
  );
}
