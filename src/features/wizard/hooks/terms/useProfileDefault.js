import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showSuccessToast } from '../../../../components/feedback/toasts';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import {
  selectProfile,
  updateProfile,
} from '../../../../store/slices/profilesSlice';
import { useDraftField } from '../useDraftField';

/** Returns `[defaultText, saveDefaultText(text)]` for the sender's `profileField`. Replacing a text offers Undo. */
export function useProfileDefault(profileField) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profileId = useDraftField('profileId');
  const defaultText = useSelector(
    state => selectProfile(state, profileId)[profileField],
  );

  function storeText(text) {
    const changes = { [profileField]: text };
    return dispatch(updateProfile({ profileId, changes })).unwrap();
  }

  const [restoreText] = useAsyncAction(storeText);
  const [saveDefaultText] = useAsyncAction(async text => {
    const undoAction = defaultText && {
      label: t('common.undo'),
      onPress: () => restoreText(defaultText),
    };
    await storeText(text);
    showSuccessToast(t('wizard.terms.savedToProfile'), undoAction);
  });

  return [defaultText, saveDefaultText];
}
