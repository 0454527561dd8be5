import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Button from '../buttons/Button';
import IconButton from '../buttons/IconButton';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import { useAnnouncement } from './useAnnouncement';

const ALERT_ICONS = { warning: TriangleAlert, error: CircleAlert };

/** `action` is an optional `{ label, onPress }`. Warnings and errors are announced. */
export default function Notice({
  tone = 'info',
  icon = ALERT_ICONS[tone] ?? Info,
  message,
  action,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isAlert = tone in ALERT_ICONS;
  useAnnouncement(isAlert ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.icon}>
        <Icon icon={icon} size="sm" color={foreground} />
      </View>
      <View style={styles.content}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant="caption"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            color={foreground}
            style={styles.action}
            {...action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          isPlain
          icon={X}
          color={foreground}
          label={t('common.dismiss')}
          onPress={() => onDismiss()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.input,
  },
  icon: { height: SIZES.touchTarget, justifyContent: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.sm,
  },
  message: { maxWidth: '100%' },
  action: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.md },
});
