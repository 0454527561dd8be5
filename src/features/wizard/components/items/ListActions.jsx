import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/buttons/Button';
import IconButton from '../../../../components/buttons/IconButton';
import { SPACING } from '../../../../theme/metrics';
import { SHEET_NAMES } from './sheetNames';

export default function ListActions({
  variant,
  style,
  onAddItem,
  onOpenSheet,
}) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, style]}>
      <Button
        isCompact
        variant={variant}
        icon={Plus}
        label={t('items.add')}
        onPress={() => onAddItem()}
        style={styles.addButton}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => onOpenSheet(SHEET_NAMES.LIST_MENU)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  addButton: { flex: 1 },
});
