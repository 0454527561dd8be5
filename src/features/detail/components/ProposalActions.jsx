import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../../constants/routeNames';
import { useDuplicateProposal } from '../../../hooks/useDuplicateProposal';
import { exportProposalPdf } from '../../../store/thunks/exportThunks';
import { SPACING } from '../../../theme/metrics';
import { useEditProposal } from '../hooks/useEditProposal';
import { useExportRequirements } from '../hooks/useExportRequirements';
import { useShareExport } from '../hooks/useShareExport';
import ActionTile from './ActionTile';

export default function ProposalActions({ proposal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestEdit = useEditProposal(proposal);
  const runIfExportable = useExportRequirements(proposal);
  const [shareExport, isSharing] = useShareExport(proposal.id);
  const [requestDuplicate, isDuplicating] = useDuplicateProposal();

  const openPreview = () =>
    navigation.navigate(ROUTES.PDF_PREVIEW, { proposalId: proposal.id });
  const shareProposal = () => shareExport(exportProposalPdf(proposal.id));

  return (
    <View style={styles.row}>
      <ActionTile
        icon={Pencil}
        label={t('common.edit')}
        onPress={requestEdit}
      />
      <ActionTile
        icon={FileText}
        label={t('detail.actions.preview')}
        onPress={() => runIfExportable(openPreview)}
      />
      <ActionTile
        icon={Share}
        label={t('detail.actions.share')}
        isLoading={isSharing}
        onPress={() => runIfExportable(shareProposal)}
      />
      <ActionTile
        icon={Copy}
        label={t('common.duplicate')}
        isLoading={isDuplicating}
        onPress={() => requestDuplicate(proposal.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
