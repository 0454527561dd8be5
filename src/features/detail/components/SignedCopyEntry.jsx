import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListGroup from '../../../components/layout/ListGroup';
import ListRow from '../../../components/layout/ListRow';
import { exportRevisionPdf } from '../../../store/thunks/exportThunks';
import { useTheme } from '../../../theme/useTheme';
import { useShareExport } from '../hooks/useShareExport';

export default function SignedCopyEntry({ signedEvent }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [shareExport, isSharing] = useShareExport();
  const { id: decisionId, signerName } = signedEvent;
  return (
    <ListGroup>
      <ListRow
        icon={Signature}
        title={t('detail.actions.shareSignedCopy')}
        subtitle={t('detail.timeline.signed', { signerName })}
        trailing={
          isSharing ? <ActivityIndicator color={colors.onSurface} /> : undefined
        }
        isLoading={isSharing}
        onPress={() => shareExport(exportRevisionPdf({ decisionId }))}
      />
    </ListGroup>
  );
}
