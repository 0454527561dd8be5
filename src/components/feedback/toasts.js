import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

function showToast(type, message, visibilityTime, action) {
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export function showSuccessToast(message, action) {
  showToast(
    'success',
    message,
    action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    action,
  );
}

export function showErrorToast(message) {
  showToast('error', message, LONG_DURATION_MS);
}
