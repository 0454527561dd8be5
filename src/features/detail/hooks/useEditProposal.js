import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/feedback/useConfirmation';
import { ROUTES } from '../../../constants/routeNames';
import { STATUS } from '../../../domain/status';

/** Returns `requestEdit()`, which opens the wizard, after a warning if the proposal was sent. */
export function useEditProposal({ id, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  return async function requestEdit() {
    const isConfirmed =
      status === STATUS.DRAFT ||
      (await requestConfirmation({
        title: t('detail.editWarning.title'),
        message: t('detail.editWarning.message'),
        confirmLabel: t('common.edit'),
      }));
    if (isConfirmed) navigation.navigate(ROUTES.WIZARD, { proposalId: id });
  };
}
