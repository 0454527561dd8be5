import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import {
  loadRemainingSummaries,
  selectHasAllSummaries,
} from '../../../store/slices/historySlice';
import {
  deleteUnusedFiles,
  loadAppData,
  selectStartupStatus,
} from '../../../store/slices/startupSlice';
import { refreshPremiumStatus } from '../../../store/thunks/premiumThunks';

/** Opens the database, then runs the work that must not delay the first screen. Returns the startup status. */
export function useStartupTasks() {
  const dispatch = useDispatch();
  const startupStatus = useSelector(selectStartupStatus);
  const hasAllSummaries = useSelector(selectHasAllSummaries);
  const isReady = startupStatus === 'ready';

  useEffect(() => {
    dispatch(loadAppData());
  }, [dispatch]);

  useEffect(() => {
    if (!hasAllSummaries) dispatch(loadRemainingSummaries());
  }, [dispatch, hasAllSummaries]);

  useEffect(() => {
    if (!isReady) return;
    dispatch(refreshPremiumStatus());
    dispatch(deleteUnusedFiles());
  }, [dispatch, isReady]);

  useAppStateChange('active', () => {
    if (isReady) dispatch(refreshPremiumStatus());
  });

  return startupStatus;
}
