import { StyleSheet, View } from 'react-native';
import { parseStructuredText } from '../../domain/structuredText';
import { SPACING } from '../../theme/metrics';
import AppText from '../text/AppText';
import BulletText from '../text/BulletText';

/** `isSecondary` gives the small, muted text of a line item's details. */
export default function StructuredText({ text, isSecondary }) {
  const textProps = isSecondary
    ? { variant: 'caption', color: 'onSurfaceVariant' }
    : {};

  function renderBlock(block, index) {
    if (block.type === 'heading') {
      return (
        <AppText
          key={index}
          role="heading"
          variant={isSecondary ? 'label' : 'bodyStrong'}
          style={index > 0 && styles.heading}
        >
          {block.text}
        </AppText>
      );
    }
    if (block.type === 'bullet') {
      return (
        <BulletText key={index} {...textProps}>
          {block.text}
        </BulletText>
      );
    }
    return (
      <AppText key={index} {...textProps}>
        {block.text}
      </AppText>
    );
  }

  return (
    <View style={styles.blocks}>
      {parseStructuredText(text).map(renderBlock)}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.sm },
  heading: { marginTop: SPACING.xs },
});
