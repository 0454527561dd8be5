import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { WIZARD_STEPS } from '../../../domain/proposal';
import { selectWasMarkedSent } from '../../../store/slices/draftSlice';
import { useDraftField } from '../hooks/useDraftField';
import { useExitToPreview } from '../hooks/useExitToPreview';
import { useStepBackHandler } from '../hooks/useStepBackHandler';
import ClientStep from './client/ClientStep';
import ItemsStep from './items/ItemsStep';
import ItemsTotals from './items/ItemsTotals';
import StepLayout from './layout/StepLayout';
import ScopeStep from './scope/ScopeStep';
import FirstProfileStep from './sender/FirstProfileStep';
import SenderStep from './sender/SenderStep';
import TermsStep from './terms/TermsStep';

/** Edits the open draft. */
export default function Wizard() {
  const step = useDraftField('wizardStep');
  const hasSender = useDraftField('profileId') !== null;
  const wasMarkedSent = useSelector(selectWasMarkedSent);
  const exitToPreview = useExitToPreview();
  useStepBackHandler(step);

  // Back from the preview must not lead into the form of a sent proposal,
  // where a keystroke would make it a Draft without the warning.
  useEffect(() => {
    if (wasMarkedSent) exitToPreview();
  }, [exitToPreview, wasMarkedSent]);

  switch (step) {
    case WIZARD_STEPS.SENDER:
      return hasSender ? <SenderStep /> : <FirstProfileStep />;
    case WIZARD_STEPS.CLIENT:
      return <ClientStep />;
    case WIZARD_STEPS.SCOPE:
      return <ScopeStep />;
    case WIZARD_STEPS.ITEMS:
      return (
        <StepLayout summary={<ItemsTotals />}>
          <ItemsStep />
        </StepLayout>
      );
    case WIZARD_STEPS.TERMS:
      return <TermsStep />;
  }
}
