import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '../components/base/AppText';
import {Icon} from '../components/base/Icon';
import {
  Chart2,
  ClipboardText,
  Cup,
  Moon,
  Profile,
  Profile2User,
} from '../constants/icons';

const tabIcons = {
  Today: Moon,
  Market: Chart2,
  Leaderboard: Cup,
  Me: Profile,
  Students: Profile2User,
  Assessments: ClipboardText,
  Progress: Chart2,
};

export type TabName = keyof typeof tabIcons;

const MAX_LABEL_WIDTH = 130;
const NARROW_SCREEN_WIDTH = 360;

type TabButtonProps = {name: TabName; isSelected: boolean; onPress: () => void};

/** An icon that grows into a labelled pill while it is selected. */
export function TabButton({name, isSelected, onPress}: TabButtonProps) {
  const {t} = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const label = t(`common.tabs.${name}`);
  const progress = useDerivedValue<number>(() =>
    withTiming(isSelected ? 1 : 0, {duration: 300}),
  );
  const pillStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const labelStyle = useAnimatedStyle(() => ({
    maxWidth: progress.get() * MAX_LABEL_WIDTH,
  }));
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="h-12 flex-row items-center px-[11px] active:opacity-70">
      <Animated.View style={[StyleSheet.absoluteFill, pillStyle]}>
        <View className="flex-1 rounded-full bg-primary" />
      </Animated.View>
      <View className={isNarrow ? 'px-0' : 'px-1'}>
        <Icon
          glyph={tabIcons[name]}
          size={22}
          color={isSelected ? 'onPrimary' : 'muted'}
        />
      </View>
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText
          aria-hidden
          variant={isNarrow ? 'captionStrong' : 'label'}
          color="onPrimary"
          numberOfLines={1}
          ellipsizeMode="clip"
          allowFontScaling={false}
          className="px-1">
          {label}
        </AppText>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({label: {overflow: 'hidden'}});
