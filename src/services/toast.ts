import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

function notify(
  type: 'success' | 'error',
  message: string,
  visibilityTime: number,
): void {
  Toast.show({type, text1: message, visibilityTime});
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifySuccess(message: string): void {
  notify('success', message, 3000);
}

export function notifyError(message: string): void {
  notify('error', message, 6000);
}
