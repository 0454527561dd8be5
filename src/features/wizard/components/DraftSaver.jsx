import { useAutosave } from '../hooks/useAutosave';
import { useSaveOnLeave } from '../hooks/useSaveOnLeave';

/** Saves the open draft. Its hooks render it on every save, so it is a sibling of the steps and not their parent. */
export default function DraftSaver() {
  useAutosave();
  useSaveOnLeave();
  return null;
}
