import { useTranslation } from 'react-i18next';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { exportProposalPdf } from '../../../store/thunks/exportThunks';
import { useDocumentOptionsChange } from '../hooks/useDocumentOptionsChange';
import DocumentControls from './DocumentControls';
import PdfPreview from './PdfPreview';

/** The proposal's current content, exported again whenever a document option changes value. */
export default function ProposalPreview({ proposal, ...previewProps }) {
  const { t } = useTranslation();
  const { id, documentOptions } = proposal;
  const exportQuery = useThunkQuery(
    exportProposalPdf,
    id,
    JSON.stringify(documentOptions),
  );
  const [changeOptions, isSavingOptions] = useDocumentOptionsChange(id);
  return (
    <PdfPreview
      proposal={proposal}
      exportQuery={exportQuery}
      isSavingOptions={isSavingOptions}
      shareLabel={t('detail.actions.share')}
      {...previewProps}
    >
      <DocumentControls options={documentOptions} onChange={changeOptions} />
    </PdfPreview>
  );
}
