import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Returns `[runTask(thunk, argument), progress]` for a thunk that takes
 * `onProgress`. `progress` runs from 0 to 1, and is null while no task runs.
 */
export function useProgressTask() {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  // The task holds the database queue, so no other screen could load or save.
  usePreventRemove(progress !== null, () => {});

  async function runTask(thunk, argument) {
    setProgress(0);
    try {
      return await dispatch(
        thunk({ ...argument, onProgress: setProgress }),
      ).unwrap();
    } finally {
      setProgress(null);
    }
  }

  return [runTask, progress];
}
