import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { STATUS } from '../../../domain/status';
import {
  selectHasSaveFailed,
  selectHasUnsavedChanges,
} from '../../../store/slices/draftSlice';
import { useDraftField } from './useDraftField';

const SAVED_DELAY_MS = 400;

/** Stays true for SAVED_DELAY_MS after a save, so the text does not flicker between keystrokes. */
function useIsSaving() {
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  const [isSaving, setIsSaving] = useState(hasUnsavedChanges);
  if (hasUnsavedChanges && !isSaving) setIsSaving(true);

  useEffect(() => {
    if (hasUnsavedChanges || !isSaving) return undefined;
    const timeoutId = setTimeout(() => setIsSaving(false), SAVED_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasUnsavedChanges, isSaving]);

  return isSaving;
}

/** Returns the text that says whether the draft is saved. An unedited sent proposal gives its status. */
export function useSaveStatus() {
  const { t } = useTranslation();
  const status = useDraftField('status');
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const isSaving = useIsSaving();

  if (hasSaveFailed) return t('wizard.saveStatus.failed');
  if (isSaving) return t('wizard.saveStatus.saving');
  return status === STATUS.DRAFT
    ? t('wizard.saveStatus.saved')
    : t(`common.status.${status}`);
}
