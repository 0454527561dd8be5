import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../../../components/buttons/Button';
import ButtonRow from '../../../../components/buttons/ButtonRow';
import DoubleTapGuard from '../../../../components/buttons/DoubleTapGuard';
import Screen from '../../../../components/layout/Screen';
import AppText from '../../../../components/text/AppText';
import { WIZARD_STEPS } from '../../../../domain/proposal';
import { useIssueMessage } from '../../../../hooks/useIssueMessage';
import {
  selectFirstDraftIssue,
  selectStepDirection,
} from '../../../../store/slices/draftSlice';
import { useDraftField } from '../../hooks/useDraftField';
import { useOpenStep } from '../../hooks/useOpenStep';
import { useSaveStatus } from '../../hooks/useSaveStatus';
import PreviewShortcut from './PreviewShortcut';
import ProgressBar from './ProgressBar';
import SaveFailureNotice from './SaveFailureNotice';
import StepTransition from './StepTransition';

/**
 * The header, progress bar and footer around a step. `summary` goes above the
 * buttons, and `nextButtonProps` override Next's. `requiredButton` is an action
 * that enables Next, and replaces the message on what is missing.
 * `onStepChange(step)` replaces `openStep` for Back, Next and the progress bar.
 */
export default function StepLayout({
  summary,
  requiredButton,
  nextButtonProps,
  onStepChange,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getIssueMessage = useIssueMessage();
  const openStep = useOpenStep();
  const saveStatus = useSaveStatus();
  const title = useDraftField('title');
  const number = useDraftField('number');
  const step = useDraftField('wizardStep');
  const firstIssue = useSelector(selectFirstDraftIssue, shallowEqual);
  const hasStepChanged = useSelector(selectStepDirection) !== null;
  const selectStep = onStepChange ?? openStep;
  const isNextDisabled = firstIssue !== null && firstIssue.step <= step;

  const footer = (
    <>
      <SaveFailureNotice />
      {summary}
      {isNextDisabled && !requiredButton && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {getIssueMessage(firstIssue)}
        </AppText>
      )}
      <DoubleTapGuard isEnabled={hasStepChanged}>
        <ButtonRow>
          {step > WIZARD_STEPS.SENDER && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => selectStep(step - 1)}
            />
          )}
          {requiredButton}
          <Button
            label={t('wizard.next')}
            trailingIcon={ArrowRight}
            isDisabled={isNextDisabled}
            onPress={() => selectStep(step + 1)}
            {...nextButtonProps}
          />
        </ButtonRow>
      </DoubleTapGuard>
    </>
  );

  return (
    <Screen
      title={title || t('wizard.title')}
      subtitle={number && `${number} · ${saveStatus}`}
      onClose={navigation.goBack}
      headerActions={
        !firstIssue && step < WIZARD_STEPS.TERMS && <PreviewShortcut />
      }
      footer={footer}
    >
      <ProgressBar
        currentStep={step}
        lastEnabledStep={firstIssue?.step ?? WIZARD_STEPS.TERMS}
        onSelect={selectStep}
      />
      <StepTransition>{children}</StepTransition>
    </Screen>
  );
}
