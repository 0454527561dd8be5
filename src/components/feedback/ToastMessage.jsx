import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useWindowDimensions } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import {
  RADIUS,
  SIZES,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../theme/metrics';
import Button from '../buttons/Button';
import AppText from '../text/AppText';
import Icon from '../text/Icon';

const STYLES_BY_TYPE = {
  success: { icon: CircleCheck, color: 'onSuccess' },
  error: { icon: CircleAlert, color: 'onError' },
};

export default function ToastMessage({ type, message, action, onHide }) {
  const styles = useStyles();
  const { icon, color } = STYLES_BY_TYPE[type];
  const { width: windowWidth } = useWindowDimensions();
  const width = Math.min(windowWidth, SIZES.maxContentWidth) - 2 * SPACING.lg;

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, styles[type], { width }]}
    >
      <Icon icon={icon} color={color} />
      <AppText
        role="alert"
        variant="bodyMedium"
        color={color}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          color={color}
          label={action.label}

          // The toast's swipe responder would take over a tap that moves by 2 points.
          cancelable={false}
          onPress={runAction}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  success: { backgroundColor: colors.success },
  error: { backgroundColor: colors.error },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
