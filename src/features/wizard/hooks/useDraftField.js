import { useSelector } from 'react-redux';
import { selectDraft } from '../../../store/slices/draftSlice';

/** Subscribes to one field of the draft, so a change to another causes no render. */
export function useDraftField(field) {
  return useSelector(state => selectDraft(state)[field]);
}
