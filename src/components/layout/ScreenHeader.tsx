import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ArrowLeft2} from '../../constants/icons';
import {shadows} from '../../constants/theme';
import {FIXED_BAR_FONT_SCALE} from '../../constants/typography';
import {AppText} from '../base/AppText';
import {IconButton} from '../base/IconButton';

/** A longer title, such as a full name, uses a smaller size. */
const LONG_TITLE_LENGTH = 24;

type ScreenHeaderProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Shown under the subtitle. */
  details?: ReactNode;
  /** Shown after the title. */
  actions?: ReactNode;
}>;

/** The rounded header. `children` span its width, under the title. */
export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  leading,
  details,
  actions,
  children,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View
      className="z-10 gap-3 rounded-b-4xl bg-card px-5 pb-3.5"
      style={[shadows.card, {paddingTop: top + 12}]}>
      <View className="min-h-11 flex-row items-center gap-3">
        {hasBackButton && (
          <IconButton
            icon={ArrowLeft2}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        {leading}
        <View className="flex-1">
          <AppText
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            numberOfLines={3}
            maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
              {subtitle}
            </AppText>
          ) : null}
          {details}
        </View>
        {actions && (
          <View className="max-w-[55%] flex-row items-center gap-2">
            {actions}
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
