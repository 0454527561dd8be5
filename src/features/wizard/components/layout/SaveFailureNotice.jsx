import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import RetryNotice from '../../../../components/feedback/RetryNotice';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import {
  saveDraft,
  selectHasSaveFailed,
} from '../../../../store/slices/draftSlice';

export default function SaveFailureNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const [retrySave] = useAsyncAction(() => dispatch(saveDraft()).unwrap());
  if (!hasSaveFailed) return null;

  return <RetryNotice message={t('wizard.saveFailed')} onRetry={retrySave} />;
}
