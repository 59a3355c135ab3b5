import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CloseCircle, SearchNormal1} from '../../constants/icons';
import {FIXED_BAR_FONT_SCALE} from '../../constants/typography';
import {AppTextInput} from './AppTextInput';
import {Icon} from '../base/Icon';
import {IconButton} from '../base/IconButton';

const MAX_SEARCH_LENGTH = 100;

type SearchFieldProps = {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
};

/** The search box of a ScreenHeader. */
export function SearchField({placeholder, value, onChange}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 rounded-2xl bg-inset pe-1 ps-3.5">
      <Icon glyph={SearchNormal1} variant="Linear" color="muted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={CloseCircle}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({input: {flex: 1, minHeight: 50}});
