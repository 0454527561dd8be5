import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAndroidBack } from '../../../components/layout/useAndroidBack';
import { useOpenStep } from './useOpenStep';

/** Android's Back goes through the steps to the one that the wizard opened at, and then leaves. */
export function useStepBackHandler(step) {
  const navigation = useNavigation();
  const openStep = useOpenStep();
  const [initialStep] = useState(step);

  useAndroidBack(() => {
    if (!navigation.isFocused() || step <= initialStep) return false;
    openStep(step - 1);
    return true;
  });
}
