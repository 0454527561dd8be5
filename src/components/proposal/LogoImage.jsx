import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Avatar from '../layout/Avatar';
import Tile from '../layout/Tile';

/** Shows the initials of `name` when `uri` is null or cannot be loaded. */
export default function LogoImage({ uri, name, size = 'lg' }) {
  const { isDark } = useTheme();
  const [failedUri, setFailedUri] = useState(null);
  if (!uri || uri === failedUri) return <Avatar name={name} size={size} />;

  return (
    <Tile size={size} color="paper" style={!isDark && styles.unframedTile}>
      <Image
        testID="logo-image"
        accessibilityIgnoresInvertColors
        source={{ uri }}
        resizeMode="contain"
        onError={() => setFailedUri(uri)}
        style={isDark ? styles.framedImage : styles.unframedImage}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  unframedTile: { borderRadius: SPACING.sm },
  unframedImage: { width: '100%', height: '100%' },
  // The corners of an opaque square logo must stay inside the white tile's rounded ones.
  framedImage: { width: '76%', height: '76%', borderRadius: SPACING.xs },
});
