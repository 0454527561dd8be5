import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import Button from '../buttons/Button';
import Backdrop from '../layout/Backdrop';
import Portal from '../layout/Portal';
import { useOverlayTitleFocus } from '../layout/useOverlayTitleFocus';
import AppText from '../text/AppText';
import BulletText from '../text/BulletText';

export default function ConfirmationDialog({
  title,
  message,
  listItems = [],
  confirmLabel,
  cancelLabel,
  preferredAction,
  isDestructive,
  onResolve,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleCancel = () => onResolve(false);
  const titleRef = useOverlayTitleFocus(title);
  const confirmVariant = preferredAction ? 'secondary' : 'primary';

  function runPreferredAction() {
    handleCancel();
    preferredAction.onPress();
  }

  return (
    <Portal>
      <Backdrop onDismiss={handleCancel}>
        <View
          role="alertdialog"
          aria-modal
          // VoiceOver's escape gesture reaches only the native ancestors of the focused view.
          collapsable={false}
          onAccessibilityEscape={handleCancel}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.texts}
          >
            <AppText ref={titleRef} role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText color="onSurfaceVariant">{message}</AppText>
            )}
            {listItems.map((text, index) => (
              <BulletText key={index} color="onSurfaceVariant">
                {text}
              </BulletText>
            ))}
          </ScrollView>
          {preferredAction && (
            <Button
              label={preferredAction.label}
              onPress={runPreferredAction}
            />
          )}
          <Button
            variant={isDestructive ? 'destructive' : confirmVariant}
            label={confirmLabel ?? t('common.ok')}
            onPress={() => onResolve(true)}
          />
          {cancelLabel !== null && (
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={handleCancel}
            />
          )}
        </View>
      </Backdrop>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '84%',
    margin: 'auto',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  texts: { gap: SPACING.sm, paddingBottom: SPACING.md },
}));
