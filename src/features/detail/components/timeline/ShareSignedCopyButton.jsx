import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/buttons/Button';
import { exportRevisionPdf } from '../../../../store/thunks/exportThunks';
import { SPACING } from '../../../../theme/metrics';
import { useShareExport } from '../../hooks/useShareExport';

export default function ShareSignedCopyButton({ decisionId }) {
  const { t } = useTranslation();
  const [shareExport, isSharing] = useShareExport();
  return (
    <Button
      variant="text"
      icon={Share}
      label={t('detail.actions.shareSignedCopy')}
      isLoading={isSharing}
      onPress={() => shareExport(exportRevisionPdf({ decisionId }))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginLeft: -SPACING.sm,
  },
});
