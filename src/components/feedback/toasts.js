import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

let latestToastId = 0;

function showToast(type, message, visibilityTime, action) {
  latestToastId += 1;
  const toastId = latestToastId;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
  return function hideToast() {
    if (toastId === latestToastId) Toast.hide();
  };
}

/** `action` is an optional `{ label, onPress }`, such as Undo. Returns a function that hides this toast. */
export function showSuccessToast(message, action) {
  return showToast(
    'success',
    message,
    action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    action,
  );
}

export function showErrorToast(message) {
  showToast('error', message, LONG_DURATION_MS);
}
