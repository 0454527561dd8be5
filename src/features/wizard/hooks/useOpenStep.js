import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { changeStep, saveDraft } from '../../../store/slices/draftSlice';

/** Returns `openStep(step)`, which also saves. A failed save does not keep the step from opening. */
export function useOpenStep() {
  const dispatch = useDispatch();

  return function openStep(step) {
    Keyboard.dismiss();
    dispatch(changeStep(step));
    dispatch(saveDraft());
  };
}
