import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  showErrorToast,
  showSuccessToast,
} from '../components/feedback/toasts';
import { restorePremium } from '../store/thunks/premiumThunks';
import { useAsyncAction } from './useAsyncAction';

/** Returns `[requestRestore, isPending]`. A toast reports the store's answer. */
export function useRestorePremium() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return useAsyncAction(async () => {
    const { isPremium } = await dispatch(restorePremium()).unwrap();
    if (isPremium) showSuccessToast(t('premium.restore.done'));
    else showErrorToast(t('premium.restore.notFound'));
  });
}
