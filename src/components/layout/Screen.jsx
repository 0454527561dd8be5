import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterHeightContext } from '../../contexts/FooterHeightContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import ScreenHeader from './ScreenHeader';
import { useBottomInset } from './useBottomInset';
import { useIsShort } from './useIsShort';

export default function Screen({
  footer,
  hasTintedBody,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { bottomInset, keyboardOverlap } = useBottomInset();
  const isShort = useIsShort();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={[styles.body, hasTintedBody && styles.tintedBody]}>
          <View style={styles.content}>{children}</View>
        </View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView
          enabled={!isShort}
          offset={{ opened: keyboardOverlap }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  tintedBody: { backgroundColor: colors.surfaceVariant },
  content: { ...CONTENT_COLUMN, flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
}));
