import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {shadows, TAB_BAR_HEIGHT, TAB_BAR_INSET} from '../constants/theme';
import {useBottomInset} from '../hooks/useBottomInset';
import {useTheme} from '../hooks/useTheme';
import {TabButton, type TabName} from './TabButton';

export function renderFloatingTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

function FloatingTabBar({state, navigation}: BottomTabBarProps) {
  const marginBottom = useBottomInset();
  return (
    <View style={styles.overlay}>
      <ContentFade />
      <View
        role="tablist"
        className="flex-row items-center justify-around rounded-full border border-cardBorder bg-raised px-2"
        style={[styles.bar, shadows.floating, {marginBottom}]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

function ContentFade() {
  const gradientId = useId();
  const {colors} = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.7} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    pointerEvents: 'box-none',
  },
  bar: {height: TAB_BAR_HEIGHT, marginHorizontal: TAB_BAR_INSET},
});
