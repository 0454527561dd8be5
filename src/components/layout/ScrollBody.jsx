import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FooterHeightContext } from '../../contexts/FooterHeightContext';
import { SIZES, SPACING } from '../../theme/metrics';
import { useContentPadding } from './useContentPadding';
import { useIsShort } from './useIsShort';

/** A Screen's scrolling content. It keeps the focused field above the keyboard and the footer. */
export default function ScrollBody({
  hasFloatingButton,
  contentContainerStyle,
  ...scrollViewProps
}) {
  const footerHeight = useContext(FooterHeightContext);
  const stickyFooterHeight = useIsShort() ? 0 : footerHeight;
  const padding = useContentPadding({ hasFloatingButton });
  return (
    <KeyboardAwareScrollView
      // The offset is measured from the caret, so it includes the rest of the field.
      bottomOffset={stickyFooterHeight + SIZES.input}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
