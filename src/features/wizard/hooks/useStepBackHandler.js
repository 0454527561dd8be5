import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAndroidBack } from '../../../components/layout/useAndroidBack';
import { useOpenStep } from './useOpenStep';

/** Android's Back goes through the steps to the lowest one visited, and then leaves. */
export function useStepBackHandler(step) {
  const navigation = useNavigation();
  const openStep = useOpenStep();
  const [lowestStep, setLowestStep] = useState(step);
  if (step < lowestStep) setLowestStep(step);

  useAndroidBack(() => {
    if (!navigation.isFocused() || step === lowestStep) return false;
    openStep(step - 1);
    return true;
  });
}
