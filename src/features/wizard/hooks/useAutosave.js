import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import {
  saveDraft,
  selectHasSaveFailed,
  selectHasUnsavedChanges,
} from '../../../store/slices/draftSlice';

const SAVE_INTERVAL_MS = 600;
const RETRY_INTERVAL_MS = 5000;

/** Saves at an interval while there are unsaved changes, and when the app leaves the foreground. */
export function useAutosave() {
  const dispatch = useDispatch();
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  const hasSaveFailed = useSelector(selectHasSaveFailed);

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    const intervalId = setInterval(
      () => dispatch(saveDraft()),
      hasSaveFailed ? RETRY_INTERVAL_MS : SAVE_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [dispatch, hasSaveFailed, hasUnsavedChanges]);

  useAppStateChange('background', () => dispatch(saveDraft()));
  // iOS can terminate the app from the app switcher, where it is only inactive.
  useAppStateChange('inactive', () => dispatch(saveDraft()));
}
