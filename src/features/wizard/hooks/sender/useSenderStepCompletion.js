import { useDispatch, useStore } from 'react-redux';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useFreeLimit } from '../../../../hooks/useFreeLimit';
import { openDraft, selectDraft } from '../../../../store/slices/draftSlice';
import { createProposal } from '../../../../store/slices/proposalsSlice';
import { useApplyTemplate } from './useApplyTemplate';
import { useOpenStep } from '../useOpenStep';

/**
 * Returns `[completeStep(nextStep), isPending]`. Completing step 1 creates a new
 * draft's row and number, and applies `template` if there is one.
 */
export function useSenderStepCompletion(template) {
  const dispatch = useDispatch();
  const store = useStore();
  const runWithinLimit = useFreeLimit('proposal');
  const applyTemplate = useApplyTemplate();
  const openStep = useOpenStep();

  const [advanceToStep, isPending] = useAsyncAction(async nextStep => {
    const { id, profileId } = selectDraft(store.getState());
    if (!id) {
      const proposal = await dispatch(createProposal(profileId)).unwrap();
      dispatch(openDraft(proposal));
    }
    if (template && !(await applyTemplate(template))) return;
    openStep(nextStep);
  });

  function completeStep(nextStep) {
    if (selectDraft(store.getState()).id) advanceToStep(nextStep);
    else runWithinLimit(() => advanceToStep(nextStep));
  }

  return [completeStep, isPending];
}
