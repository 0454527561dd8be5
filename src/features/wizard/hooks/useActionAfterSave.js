import { KeyboardController } from 'react-native-keyboard-controller';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveDraft } from '../../../store/slices/draftSlice';

/** `useAsyncAction` for an `action` that reads the stored proposal. It runs only after a successful save. */
export function useActionAfterSave(action) {
  const dispatch = useDispatch();

  return useAsyncAction(async () => {
    // A field can still change on blur: by autocorrection, or by formatting a number.
    await KeyboardController.dismiss();
    await dispatch(saveDraft()).unwrap();
    await action();
  });
}
