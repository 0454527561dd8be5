import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardConfirmation } from '../components/feedback/useDiscardConfirmation';

/** Asks before the screen closes with unsaved changes. Returns `closeScreen()`, which does not ask. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isGuardDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isGuardDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    isGuardDisabledRef.current = true;
    navigation.goBack();
  };
}
