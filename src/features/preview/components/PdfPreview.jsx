import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import { showErrorToast } from '../../../components/feedback/toasts';
import Screen from '../../../components/layout/Screen';
import { useServices } from '../../../contexts/ServicesContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSharePdf } from '../../../hooks/useSharePdf';
import PdfPages from './PdfPages';

/**
 * `exportQuery` is the `useThunkQuery` result of an export thunk. `proposalId` is
 * omitted for a stored revision, and `children` are rendered above Share.
 */
export default function PdfPreview({
  fileName,
  exportQuery,
  proposalId,
  isSavingOptions = false,
  shareLabel,
  onBack,
  children,
}) {
  const { t } = useTranslation();
  const { pdfPrinter } = useServices();
  const { data: pdf, error, isLoading, retry } = exportQuery;
  // Keyed by URI, so that a new export starts at page 1.
  const [pageNumbersByUri, setPageNumbersByUri] = useState({});
  const [sharePdf, isSharing] = useSharePdf(proposalId);
  const [printPdf, isPrinting] = useAsyncAction(
    () => pdfPrinter.printPdf(pdf.uri),
    t('preview.printFailed'),
  );
  const isStale = isLoading || isSavingOptions || Boolean(error);
  const isBusy = isStale || isSharing || isPrinting;

  useEffect(() => {
    if (error) showErrorToast(t('preview.exportFailed'));
  }, [error, t]);

  // The header always has a subtitle, as a change of height would redraw the native view.
  const subtitle = isStale
    ? t('preview.title')
    : t('preview.pagePosition', {
        pageNumber: pageNumbersByUri[pdf.uri] ?? 1,
        pageCount: pdf.pageCount,
      });

  return (
    <Screen
      hasTintedBody
      title={fileName}
      subtitle={subtitle}
      onBack={onBack}
      headerActions={
        <IconButton
          icon={Printer}
          label={t('preview.print')}
          isDisabled={isBusy}
          isLoading={isPrinting}
          onPress={() => printPdf()}
        />
      }
      footer={
        <>
          {children}
          <Button
            icon={Share}
            label={shareLabel}
            isDisabled={isBusy}
            isLoading={isSharing}
            onPress={() => sharePdf(pdf.uri)}
          />
        </>
      }
    >
      <PdfPages
        uri={pdf?.uri}
        isStale={isStale}
        hasExportFailed={Boolean(error)}
        onPageChange={pageNumber =>
          setPageNumbersByUri({ [pdf.uri]: pageNumber })
        }
        onRetry={retry}
      />
    </Screen>
  );
}
