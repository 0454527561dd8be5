import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../../components/feedback/Notice';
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

  return (
    <Notice
      tone="error"
      message={t('wizard.saveFailed')}
      action={{ label: t('common.retry'), onPress: () => retrySave() }}
    />
  );
}
