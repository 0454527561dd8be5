import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export default function Divider({ color = 'divider', isVertical, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { height: 1, alignSelf: 'stretch' },
  vertical: { width: 1, alignSelf: 'stretch' },
});
