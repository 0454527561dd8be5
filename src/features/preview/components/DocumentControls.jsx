import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../../../components/buttons/ChipGroup';
import IconButton from '../../../components/buttons/IconButton';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { DESIGN_NAMES } from '../../../document/designs';
import { SPACING } from '../../../theme/metrics';
import DocumentOptionsSheet from './DocumentOptionsSheet';

// The window width at which the full-size chips fit beside the options button.
const FULL_SIZE_WIDTH = 360;

export default function DocumentControls({ options, onChange }) {
  const { t } = useTranslation();
  const isCompact = useIsNarrow(FULL_SIZE_WIDTH);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.designs}>
        <ChipGroup
          isScrollable
          isCompact={isCompact}
          label={t('preview.design')}
          options={DESIGN_NAMES.map(value => ({
            value,
            label: t(`preview.designs.${value}`),
          }))}
          value={options.design}
          onChange={design => onChange({ design })}
        />
      </View>
      <IconButton
        icon={SlidersHorizontal}
        label={t('preview.options.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <DocumentOptionsSheet
          options={options}
          onSave={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  designs: { flex: 1, overflow: 'hidden' },
});
