import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import {
  CONTENT_COLUMN,
  RADIUS,
  SIZES,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../theme/metrics';
import IconButton from '../buttons/IconButton';
import AppText from '../text/AppText';
import Divider from './Divider';
import SheetScrollBody from './SheetScrollBody';
import { useBottomInset } from './useBottomInset';
import { useIsShort } from './useIsShort';
import { useOverlayTitleFocus } from './useOverlayTitleFocus';
import { useSheetMotion } from './useSheetMotion';

export default function SheetPanel({
  title,
  headerActions,
  footer,
  hasList,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottomInset } = useBottomInset();
  const { dragGesture, motionStyle } = useSheetMotion(onClose);
  const titleRef = useOverlayTitleFocus(title);
  const isFooterFixed = !useIsShort() || hasList;

  return (
    <Animated.View
      exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
      style={[styles.frame, hasList && styles.fullHeight]}
    >
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          hasList && styles.fullHeight,
          { paddingBottom: bottomInset },
          motionStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <View style={styles.header}>
              <AppText
                ref={titleRef}
                role="heading"
                variant="title"
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </AppText>
              {headerActions}
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {hasList ? (
          <View style={styles.listBody}>{children}</View>
        ) : (
          <SheetScrollBody>
            {children}
            {!isFooterFixed && footer}
          </SheetScrollBody>
        )}
        {footer && hasList && <Divider />}
        {footer && isFooterFixed && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { ...CONTENT_COLUMN, flexShrink: 1 },
  fullHeight: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    width: SIZES.touchTarget,
    height: SPACING.xs,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  listBody: {
    flex: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
}));
