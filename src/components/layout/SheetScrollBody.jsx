import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/metrics';
import Divider from './Divider';
import { useScrollOverflow } from './useScrollOverflow';

const FIELD_MARGIN = SPACING.xxl;

/**
 * Keeps the focused field in view while the keyboard shrinks the sheet.
 * KeyboardAwareScrollView would scroll too far, as it assumes a viewport that does not move.
 */
export default function SheetScrollBody({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [isOverflowing, updateHeights] = useScrollOverflow();
  const [isScrolled, setIsScrolled] = useState(false);

  function revealFocusedInput(viewport) {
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

  function handleLayout({ nativeEvent: { layout } }) {
    updateHeights({ viewportHeight: layout.height });
    revealFocusedInput(layout);
  }

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    setIsScrolled(nativeEvent.contentOffset.y > 0);
  }

  return (
    <>
      {/* The dividers stay mounted, so that showing them does not resize the viewport. */}
      <Divider color={isScrolled ? 'divider' : 'surface'} />
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onContentSizeChange={(_width, contentHeight) =>
          updateHeights({ contentHeight })
        }
        onScroll={handleScroll}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      <Divider color={isOverflowing ? 'divider' : 'surface'} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
