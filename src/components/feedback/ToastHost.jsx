import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SIZES, TRANSITION_DURATION_MS } from '../../theme/metrics';
import ToastMessage from './ToastMessage';

function renderToast({ type, text1, props, isVisible, hide }) {
  if (!text1) return null;
  return (
    <ToastMessage
      type={type}
      message={text1}
      action={props.action}
      isVisible={isVisible}
      onHide={hide}
    />
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Toasts appear under the header, where they cover neither Back nor the primary action. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + SIZES.header}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
