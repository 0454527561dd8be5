import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SIZES } from '../../theme/metrics';
import ToastMessage from './ToastMessage';

// The library animates on the JavaScript thread on Android, so ToastMessage animates itself.
const NO_ANIMATION = { type: 'timing', duration: 0 };

function renderToastMessage({ type, text1, props, isVisible, hide }) {
  if (!isVisible) return null;
  return (
    <ToastMessage
      type={type}
      message={text1}
      action={props.action}
      onHide={hide}
    />
  );
}

const TOAST_CONFIG = { success: renderToastMessage, error: renderToastMessage };

/** Toasts appear under the header, where they cover neither Back nor the primary action. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + SIZES.header}
      animationConfig={NO_ANIMATION}
    />
  );
}
