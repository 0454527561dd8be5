import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SIZES, SPACING } from '../../theme/metrics';
import { MAX_FONT_SCALES } from '../../theme/typography';
import IconButton from '../buttons/IconButton';
import AppText from '../text/AppText';

export default function ScreenHeader({
  title,
  subtitle,
  hasLargeTitle,
  onBack,
  onClose,
  headerActions,
}) {
  const { t } = useTranslation();
  const align = hasLargeTitle ? 'left' : 'center';
  return (
    <View style={styles.header}>
      {!hasLargeTitle && (
        <View style={styles.buttons}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={() => onBack()}
            />
          )}
          {onClose && (
            <IconButton
              icon={X}
              label={t('common.close')}
              onPress={() => onClose()}
            />
          )}
        </View>
      )}
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={hasLargeTitle ? 'largeTitle' : 'heading'}
            align={align}
            maxFontSizeMultiplier={MAX_FONT_SCALES.large}
            numberOfLines={subtitle ? 1 : 2}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="footnote"
            color="onSurfaceVariant"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.large}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>{headerActions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, gap: SPACING.xxs },
  buttons: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});
