import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import DeleteButton from '../../../components/buttons/DeleteButton';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useConfirmation } from '../../../components/feedback/useConfirmation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  deleteProfile,
  deleteUnusedLogos,
} from '../../../store/slices/profilesSlice';
import { useProposalCount } from '../hooks/useProposalCount';

export default function DeleteProfileButton({ profile, onDeleted }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const proposalCount = useProposalCount(profile.id);

  function showInUseDialog() {
    const reason = t('errors.PROFILE_IN_USE', { count: proposalCount });
    requestConfirmation({
      title: t('profiles.delete.inUseTitle'),
      message: `${reason} ${t('profiles.delete.inUseAdvice')}`,
      cancelLabel: null,
    });
  }

  const [requestDelete] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('profiles.delete.title', { name: profile.name }),
      message: t('profiles.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await dispatch(deleteProfile(profile.id)).unwrap();
    dispatch(deleteUnusedLogos());
    onDeleted();
    showSuccessToast(t('profiles.delete.done'));
  });

  return (
    <DeleteButton
      onPress={proposalCount > 0 ? showInUseDialog : requestDelete}
    />
  );
}
