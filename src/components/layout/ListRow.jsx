import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/metrics';
import AppPressable from '../buttons/AppPressable';
import AppText from '../text/AppText';
import Icon from '../text/Icon';
import IconTile from './IconTile';
import { useIsNarrow } from './useIsNarrow';

/** With `onPress` the row is one control, and ends in a chevron unless `trailing` is given. */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  style,
  ...containerProps
}) {
  const isNarrow = useIsNarrow();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? AppPressable : View;
  const accessibleName = [title, subtitle, value].filter(Boolean).join(', ');
  const valueText = Boolean(value) && (
    <AppText color="onSurfaceVariant" style={!isNarrow && styles.trailingValue}>
      {value}
    </AppText>
  );
  return (
    <Container
      aria-label={isPressable ? accessibleName : undefined}
      style={[styles.row, style]}
      {...containerProps}
    >
      {icon && (
        <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />
      )}
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="bodyMedium"
          color={isDestructive ? 'error' : 'onSurface'}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueText}
      {isPressable && trailing === undefined ? (
        <Icon icon={ChevronRight} size="sm" color="onSurfaceVariant" />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, paddingVertical: SPACING.xxs },
  trailingValue: { maxWidth: '45%', textAlign: 'right' },
});
