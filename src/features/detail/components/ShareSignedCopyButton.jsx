import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import { exportRevisionPdf } from '../../../store/thunks/exportThunks';
import { useShareExport } from '../hooks/useShareExport';

export default function ShareSignedCopyButton({ decisionId, ...buttonProps }) {
  const { t } = useTranslation();
  const [shareExport, isSharing] = useShareExport();
  return (
    <Button
      icon={Share}
      label={t('detail.actions.shareSignedCopy')}
      isLoading={isSharing}
      onPress={() => shareExport(exportRevisionPdf({ decisionId }))}
      {...buttonProps}
    />
  );
}
