import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSharePdf } from '../../../hooks/useSharePdf';

/**
 * Returns `[shareExport(exportAction), isPending]`, which dispatches an export
 * thunk and shares its PDF. Omit `proposalId` for a stored revision.
 */
export function useShareExport(proposalId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [sharePdf] = useSharePdf(proposalId);

  return useAsyncAction(async exportAction => {
    const { uri } = await dispatch(exportAction).unwrap();
    // The user may have left the screen, or begun an edit, during the export.
    if (navigation.isFocused()) await sharePdf(uri);
  }, t('preview.exportFailed'));
}
