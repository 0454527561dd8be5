import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../../../components/buttons/ChipGroup';
import IconButton from '../../../components/buttons/IconButton';
import { DESIGN_NAMES } from '../../../document/designs';
import { SPACING } from '../../../theme/metrics';
import DocumentOptionsSheet from './DocumentOptionsSheet';

export default function DocumentControls({ options, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.designs}>
        <ChipGroup
          isScrollable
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
