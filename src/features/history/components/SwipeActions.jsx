import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import AppPressable from '../../../components/buttons/AppPressable';
import AppText from '../../../components/text/AppText';
import Icon from '../../../components/text/Icon';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** `progress` is a shared value: 0 while the row is closed and 1 when it is open. */
export default function SwipeActions({ actions, progress, onAction }) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[styles.actions, fadeStyle]}>
      {actions.map(({ name, label, icon, color, backgroundColor }) => (
        <AppPressable
          key={name}
          aria-label={label}
          onPress={() => onAction(name)}
          style={[styles.action, { backgroundColor: colors[backgroundColor] }]}
        >
          <Icon icon={icon} color={color} />
          <AppText
            adjustsFontSizeToFit
            numberOfLines={1}
            variant="badge"
            color={color}
          >
            {label}
          </AppText>
        </AppPressable>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
