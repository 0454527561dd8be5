import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import { changeProposalStatus } from '../store/slices/proposalsSlice';
import { useAsyncAction } from './useAsyncAction';

/** Returns `[changeStatus(status, selectedLineItemIds), isPending]`, which calls `onChanged` on success. */
export function useStatusChange(proposalId, onChanged) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();

  return useAsyncAction(async (status, selectedLineItemIds) => {
    await dispatch(
      changeProposalStatus({ proposalId, status, selectedLineItemIds }),
    ).unwrap();
    onChanged();
    haptics.notifySuccess();
    AccessibilityInfo.announceForAccessibility(
      t(`detail.statusChanged.${status}`),
    );
  });
}
