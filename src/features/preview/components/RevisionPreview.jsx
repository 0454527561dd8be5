import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/feedback/Notice';
import { useThunkQuery } from '../../../hooks/useThunkQuery';
import { exportRevisionPdf } from '../../../store/thunks/exportThunks';
import PdfPreview from './PdfPreview';

/** A stored revision, read-only: as it was sent with `revisionId`, or as it was signed with `decisionId`. */
export default function RevisionPreview({
  revisionId,
  decisionId,
  ...previewProps
}) {
  const { t } = useTranslation();
  const source = useMemo(
    () => ({ revisionId, decisionId }),
    [revisionId, decisionId],
  );
  const exportQuery = useThunkQuery(exportRevisionPdf, source);
  return (
    <PdfPreview
      exportQuery={exportQuery}
      shareLabel={
        decisionId
          ? t('detail.actions.shareSignedCopy')
          : t('detail.actions.share')
      }
      {...previewProps}
    >
      <Notice
        tone="neutral"
        icon={Lock}
        message={
          decisionId ? t('preview.signedNotice') : t('preview.revisionNotice')
        }
      />
    </PdfPreview>
  );
}
