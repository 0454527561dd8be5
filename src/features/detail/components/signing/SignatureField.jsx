import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import Button from '../../../../components/buttons/Button';
import Field from '../../../../components/forms/Field';
import { useInputStyles } from '../../../../components/forms/useInputStyles';
import { useValidationMessage } from '../../../../components/forms/useValidationMessage';
import Divider from '../../../../components/layout/Divider';
import { SIGNATURE_VIEW_BOX } from '../../../../domain/signature';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';
import { useSignatureGesture } from '../../hooks/useSignatureGesture';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export default function SignatureField({ control, name }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const {
    field: { value: strokes, onChange },
    fieldState,
  } = useController({ control, name });
  const errorMessage = useValidationMessage(fieldState.error);
  const [padWidth, setPadWidth] = useState(SIGNATURE_VIEW_BOX.width);
  const { gesture, pathProps, clearStrokes } = useSignatureGesture({
    initialStrokes: strokes,
    padWidth,
    onChange,
  });
  const label = t('document.acceptance.signature');
  const hint = t('detail.signing.padHint');

  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      labelAccessory={
        <Button
          variant="text"
          icon={Eraser}
          label={t('detail.signing.clear')}
          isDisabled={strokes.length === 0}
          onPress={clearStrokes}
          style={styles.clearButton}
        />
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityHint={hint}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
          style={[styles.pad, errorMessage && inputStyles.invalid]}
        >
          <Divider color="fieldOutline" style={styles.baseline} />
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`}
            style={StyleSheet.absoluteFill}
          >
            <AnimatedPath
              animatedProps={pathProps}
              fill="none"
              stroke={colors.onPaper}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  pad: {
    aspectRatio: SIGNATURE_VIEW_BOX.width / SIGNATURE_VIEW_BOX.height,
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.paper,
  },
  baseline: { marginHorizontal: SPACING.xl, marginBottom: SPACING.xxl },
  clearButton: { marginVertical: -SPACING.xs },
}));
