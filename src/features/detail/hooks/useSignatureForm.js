import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../contexts/ServicesContext';
import { toCalendarDate } from '../../../domain/dates';
import { signatureSchema } from '../../../domain/schemas/signatureSchema';
import { STATUS } from '../../../domain/status';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { changeProposalStatus } from '../../../store/slices/proposalsSlice';
import { toggleSelectedId } from '../utils/selection';

/** Submitting records a signed acceptance of the proposal's latest revision, then calls `onSigned`. */
export function useSignatureForm(proposalId, onSigned) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { getCurrentDate, haptics } = useServices();
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: yupResolver(signatureSchema),
    defaultValues: { selectedLineItemIds: [], signerName: '', strokes: [] },
  });

  const toggleOption = useCallback(
    lineItemId =>
      setValue(
        'selectedLineItemIds',
        toggleSelectedId(getValues('selectedLineItemIds'), lineItemId),
        { shouldDirty: true },
      ),
    [getValues, setValue],
  );

  const [saveAcceptance, isSaving] = useAsyncAction(
    async ({ selectedLineItemIds, signerName, strokes }) => {
      const signedOn = toCalendarDate(getCurrentDate());
      await dispatch(
        changeProposalStatus({
          proposalId,
          status: STATUS.ACCEPTED,
          selectedLineItemIds,
          signature: { signerName, signedOn, strokes },
        }),
      ).unwrap();
      haptics.notifySuccess();
      onSigned();
    },
    t('detail.signing.saveFailed'),
  );

  return {
    control,
    toggleOption,
    isDirty: formState.isDirty,
    isSaving,
    submitSignature: handleSubmit(saveAcceptance),
  };
}
