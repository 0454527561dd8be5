import { useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/metrics';

const FIELD_MARGIN = SPACING.xxl;

/**
 * Keeps the focused field in view while the keyboard shrinks the sheet.
 * KeyboardAwareScrollView would scroll too far, as it assumes a viewport that does not move.
 */
export default function SheetScrollBody({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout: viewport } }) {
    if (!KeyboardController.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const topAlignedOffset = top - FIELD_MARGIN;
      const bottomAlignedOffset = top + height + FIELD_MARGIN - viewport.height;
      const offset = Math.min(topAlignedOffset, bottomAlignedOffset);
      if (offset > scrollOffsetRef.current) {
        scrollViewRef.current.scrollTo({ y: offset, animated: false });
      }
    });
  }

  function storeScrollOffset({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={revealFocusedInput}
      onScroll={storeScrollOffset}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
