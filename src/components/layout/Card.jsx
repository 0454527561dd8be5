import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import AppPressable from '../buttons/AppPressable';

/** With `onPress`, the whole card is one control. */
export default function Card({ isSelected, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? AppPressable : View;
  return (
    <Container
      role={isSelected === undefined ? undefined : 'radio'}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...containerProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.accentContainer,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
