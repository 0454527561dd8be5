import { useTranslation } from 'react-i18next';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { useToday } from '../../../hooks/useToday';
import { exportProposalPdf } from '../../../store/thunks/exportThunks';
import { useDocumentOptionsChange } from '../hooks/useDocumentOptionsChange';
import DocumentControls from './DocumentControls';
import PdfPreview from './PdfPreview';

/**
 * The proposal's current content. It is exported again when a document option
 * changes, and on a new day, because a draft prints today's date.
 */
export default function ProposalPreview({ proposal, ...previewProps }) {
  const { t } = useTranslation();
  const { id, documentOptions } = proposal;
  const today = useToday();
  const exportQuery = useThunkQuery(
    exportProposalPdf,
    id,
    JSON.stringify([documentOptions, today]),
  );
  const [changeOptions, isSavingOptions] = useDocumentOptionsChange(id);
  return (
    <PdfPreview
      proposalId={id}
      exportQuery={exportQuery}
      isSavingOptions={isSavingOptions}
      shareLabel={t('detail.actions.share')}
      {...previewProps}
    >
      <DocumentControls options={documentOptions} onChange={changeOptions} />
    </PdfPreview>
  );
}
