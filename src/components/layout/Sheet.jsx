import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import Backdrop from './Backdrop';
import Portal from './Portal';
import SheetPanel from './SheetPanel';
import { useBottomInset } from './useBottomInset';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * A bottom sheet, shown while it is mounted, `isVisible` and its screen is focused.
 * With `hasList` it takes the full height and leaves scrolling to its children.
 */
export default function Sheet({ isVisible = true, onClose, ...panelProps }) {
  const { top } = useSafeAreaInsets();
  const { keyboardOverlap } = useBottomInset();
  const isScreenFocused = useIsScreenFocused();
  if (!isVisible || !isScreenFocused) return null;

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-keyboardOverlap}
        style={styles.container}
      >
        <Backdrop onDismiss={onClose} />
        <View style={[styles.topMargin, { height: top + SPACING.sm }]} />
        <SheetPanel onClose={() => onClose()} {...panelProps} />
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  topMargin: { pointerEvents: 'none' },
});
