import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { useBottomInset } from '../layout/useBottomInset';
import Button from './Button';

export default function FloatingButton(buttonProps) {
  const styles = useStyles();
  const { bottomInset } = useBottomInset();
  return (
    <Button {...buttonProps} style={[styles.button, { bottom: bottomInset }]} />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    maxWidth: '90%',
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
}));
