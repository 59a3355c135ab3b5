import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import {createContext, useEffect, useRef, type PropsWithChildren} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {registerOpenSheet} from '../../store/sheetStore';
import {AppText} from '../base/AppText';
import {
  DismissingBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
  StaticBackdrop,
} from './SheetParts';

export const IsInSheetContext = createContext(false);

type SheetProps = PropsWithChildren<{
  title: string;
  message?: string;
  /** Called on a swipe down, a tap on the backdrop and Android back. It must unmount the sheet. */
  onClose: () => void;
  /** False while closing would lose work, such as a request in flight. */
  isDismissible?: boolean;
  /** False when the content handles vertical drags itself. */
  isContentDraggable?: boolean;
}>;

/**
 * A bottom sheet that slides in when it is mounted and out when it is unmounted.
 * `children` render in a portal, outside the screen's own context providers.
 */
export function Sheet({
  title,
  message,
  onClose,
  isDismissible = true,
  isContentDraggable = true,
  children,
}: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const {top, bottom} = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({duration: 280});

  // The portal keeps the last content on screen while the unmounted sheet slides out.
  const isUnmounted = () => modalRef.current === null;

  function requestClose() {
    if (isDismissible) {
      onClose();
    }
  }

  useAndroidBack(requestClose);
  useEffect(registerOpenSheet, []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      backdropComponent={isDismissible ? DismissingBackdrop : StaticBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      enableContentPanningGesture={isContentDraggable}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={top + 12}
      onDismiss={() => {
        if (!isUnmounted()) {
          onClose();
        }
      }}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          // Blocks a second tap on a button while the sheet slides out.
          onStartShouldSetResponderCapture={isUnmounted}
          className="gap-3 px-5"
          style={{paddingBottom: bottom + 20}}>
          <View className="gap-1">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? <AppText color="muted">{message}</AppText> : null}
          </View>
          <IsInSheetContext value={true}>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
