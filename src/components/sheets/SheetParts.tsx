import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const backdropIndexes = {appearsOnIndex: 0, disappearsOnIndex: -1};

export function DismissingBackdrop(props: BottomSheetBackdropProps) {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      {...backdropIndexes}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

export function StaticBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...backdropIndexes}
      accessible={false}
      pressBehavior="none"
    />
  );
}

export function SheetBackground({style}: BottomSheetBackgroundProps) {
  return (
    <View className="pointer-events-none rounded-t-4xl bg-card" style={style} />
  );
}

export function SheetHandle() {
  return (
    <View className="mb-3 mt-2.5 h-[5px] w-11 self-center rounded-full bg-outline" />
  );
}

/** Hides the screen behind the sheet from VoiceOver. */
export function SheetContainer({children}: PropsWithChildren) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({container: {pointerEvents: 'box-none'}});
