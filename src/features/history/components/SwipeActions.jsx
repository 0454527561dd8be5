import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import AppPressable from '../../../components/buttons/AppPressable';
import AppText from '../../../components/text/AppText';
import Icon from '../../../components/text/Icon';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const MIN_ACTION_WIDTH = 80;

/** `progress` is a shared value: 0 while the row is closed and 1 when it is open. */
export default function SwipeActions({ actions, progress, isOpen, onAction }) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={fadeStyle}>
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ name, label, icon, color, backgroundColor }) => (
          <AppPressable
            key={name}
            aria-label={label}
            onPress={() => onAction(name)}
            style={[
              styles.action,
              { backgroundColor: colors[backgroundColor] },
            ]}
          >
            <Icon icon={icon} color={color} />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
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
    minWidth: MIN_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
