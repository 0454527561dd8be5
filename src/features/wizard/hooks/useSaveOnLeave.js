import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirmation } from '../../../components/feedback/useConfirmation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  saveDraft,
  selectHasUnsavedChanges,
} from '../../../store/slices/draftSlice';

/** Saves before Close, Android's Back or the iOS swipe removes the screen, and asks if that fails. */
export function useSaveOnLeave() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);

  const [saveAndLeave] = useAsyncAction(async navigationAction => {
    const { error } = await dispatch(saveDraft());
    const canLeave =
      !error ||
      (await requestConfirmation({
        title: t('wizard.leave.title'),
        message: t('wizard.leave.message'),
        confirmLabel: t('wizard.leave.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(navigationAction);
  });

  usePreventRemove(hasUnsavedChanges, ({ data }) => saveAndLeave(data.action));
}
