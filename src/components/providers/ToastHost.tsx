import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {Danger, TickCircle} from '../../constants/icons';
import {shadows} from '../../constants/theme';
import {AppText} from '../base/AppText';
import {Icon} from '../base/Icon';

const icons = {success: TickCircle, error: Danger};

function ToastCard({
  type,
  message,
}: {
  type: keyof typeof icons;
  message: string;
}) {
  return (
    <View
      className="pointer-events-none mx-5 min-h-[52px] flex-row items-center gap-2.5 self-stretch rounded-3xl border border-divider bg-raised px-4 py-3"
      style={shadows.floating}>
      <Icon glyph={icons[type]} size={22} color={type} />
      <AppText className="flex-1">{message}</AppText>
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find its text.
const toastConfig: ToastConfig = {
  success: ({isVisible, text1 = ''}) =>
    isVisible && <ToastCard type="success" message={text1} />,
  error: ({isVisible, text1 = ''}) =>
    isVisible && <ToastCard type="error" message={text1} />,
};

/** Draws toasts over the header without blocking its buttons. */
export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Toast config={toastConfig} topOffset={top + 8} swipeable={false} />
    </View>
  );
}
