import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BRAND_COLORS, parseColorInput } from '../../domain/brandColors';
import { DEFAULT_BRAND_COLOR } from '../../domain/profile';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ICON_SIZES, RADIUS, SIZES, SPACING } from '../../theme/metrics';
import Field from '../forms/Field';
import TextField from '../forms/TextField';
import ColorSwatch from './ColorSwatch';

/** The palette and the hex input edit the same form value, which is the typed text. */
export default function BrandColorField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { value: colorText, onChange: setColorText },
  } = useController({ control, name: 'brandColor' });
  const selectedHex = parseColorInput(colorText);

  return (
    <>
      <Field label={t('profiles.brandColor.label')}>
        <View
          role="radiogroup"
          aria-label={t('profiles.brandColor.label')}
          style={styles.palette}
        >
          {Object.entries(BRAND_COLORS).map(([colorName, hex]) => (
            <ColorSwatch
              key={hex}
              hex={hex}
              label={t(`profiles.brandColor.names.${colorName}`)}
              isSelected={hex === selectedHex}
              onPress={() => setColorText(hex)}
            />
          ))}
        </View>
      </Field>
      <TextField
        control={control}
        name="brandColor"
        label={t('profiles.brandColor.hex')}
        hint={t('profiles.brandColor.hint')}
        placeholder={DEFAULT_BRAND_COLOR}
        type="code"
        selectTextOnFocus
        formatOnBlur={parseColorInput}
        labelAccessory={
          selectedHex && (
            <View style={[styles.preview, { backgroundColor: selectedHex }]} />
          )
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preview: {
    width: SIZES.touchTarget,
    height: ICON_SIZES.sm,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.pill,
  },
}));
