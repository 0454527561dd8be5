import { useState } from 'react';
import { Image } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import Avatar from '../layout/Avatar';
import Tile from '../layout/Tile';

/** Shows the initials of `name` when `uri` is null or cannot be loaded. */
export default function LogoImage({ uri, name, size = 'lg' }) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState(null);
  if (!uri || uri === failedUri) return <Avatar name={name} size={size} />;

  return (
    <Tile size={size} color="paper" style={styles.plate}>
      <Image
        testID="logo-image"
        accessibilityIgnoresInvertColors
        source={{ uri }}
        resizeMode="contain"
        onError={() => setFailedUri(uri)}
        style={styles.image}
      />
    </Tile>
  );
}

const useStyles = createThemedStyles(colors => ({
  plate: { borderWidth: 1, borderColor: colors.divider },
  // The corners of an opaque square logo must stay inside the plate's rounded ones.
  image: { width: '76%', height: '76%', borderRadius: SPACING.xs },
}));
