import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/buttons/IconButton';
import ActionSheet from '../../../components/layout/ActionSheet';
import { useDeleteProposal } from '../../../hooks/useDeleteProposal';
import SaveTemplateSheet from './SaveTemplateSheet';

export default function ProposalMenu({ proposal, onDeleted }) {
  const { t } = useTranslation();
  const [requestDelete] = useDeleteProposal(onDeleted);
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={proposal.number}
        actions={[
          {
            icon: LayoutTemplate,
            label: t('detail.actions.saveTemplate'),
            onPress: () => setVisibleSheet('template'),
          },
          {
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => requestDelete(proposal),
          },
        ]}
        onClose={closeSheet}
      />
      {visibleSheet === 'template' && (
        <SaveTemplateSheet proposal={proposal} onClose={closeSheet} />
      )}
    </>
  );
}
