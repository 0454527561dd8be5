import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import TextField from '../../../../components/forms/TextField';
import ScrollBody from '../../../../components/layout/ScrollBody';
import { termsStepSchema } from '../../../../domain/schemas/proposalSchemas';
import { finishProposal } from '../../../../store/slices/proposalsSlice';
import { useActionAfterSave } from '../../hooks/useActionAfterSave';
import { useDraftField } from '../../hooks/useDraftField';
import { useExitToPreview } from '../../hooks/useExitToPreview';
import { useStepForm } from '../../hooks/useStepForm';
import StepLayout from '../layout/StepLayout';
import StepHeading from '../StepHeading';
import PaymentSchedule from './PaymentSchedule';
import SaveToProfileButton from './SaveToProfileButton';
import ValidUntilField from './ValidUntilField';

export default function TermsStep() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const exitToPreview = useExitToPreview();
  const proposalId = useDraftField('id');
  const { control } = useStepForm(termsStepSchema);

  const [finishWizard, isFinishing] = useActionAfterSave(async () => {
    await dispatch(finishProposal(proposalId)).unwrap();
    exitToPreview();
  });

  return (
    <StepLayout
      nextButtonProps={{
        label: t('wizard.previewPdf'),
        trailingIcon: null,
        isLoading: isFinishing,
        onPress: () => finishWizard(),
      }}
    >
      <ScrollBody>
        <StepHeading
          title={t('wizard.terms.title')}
          subtitle={t('wizard.terms.subtitle')}
        />
        <ValidUntilField />
        <PaymentSchedule />
        <TextField
          control={control}
          name="terms"
          label={t('proposal.fields.terms')}
          placeholder={t('profiles.form.termsPlaceholder')}
          isMultiline
          isOptional
        />
        <SaveToProfileButton draftField="terms" profileField="defaultTerms" />
        <TextField
          control={control}
          name="paymentDetails"
          label={t('proposal.fields.paymentDetails')}
          placeholder={t('profiles.form.paymentPlaceholder')}
          isMultiline
          isOptional
        />
        <SaveToProfileButton
          draftField="paymentDetails"
          profileField="paymentDetails"
        />
        <TextField
          control={control}
          name="notes"
          label={t('wizard.terms.notes')}
          isMultiline
          isOptional
        />
      </ScrollBody>
    </StepLayout>
  );
}
