import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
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
  success: {
    icon: CircleCheck,
    iconColor: 'summaryFigure',
    textColor: 'onSummary',
  },
  error: { icon: CircleAlert, iconColor: 'onError', textColor: 'onError' },
};

export default function ToastMessage({ type, message, action, onHide }) {
  const styles = useStyles();
  const { icon, iconColor, textColor } = STYLES_BY_TYPE[type];

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, styles[type]]}
    >
      <Icon icon={icon} color={iconColor} />
      <AppText
        role="alert"
        variant="bodyMedium"
        color={textColor}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          color={iconColor}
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
    width: '92%',
    maxWidth: SIZES.maxContentWidth,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  // The border separates the toast from a summary card of the same color.
  success: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.summary,
  },
  error: { backgroundColor: colors.error },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
