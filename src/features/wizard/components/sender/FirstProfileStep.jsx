import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/buttons/Button';
import ScrollBody from '../../../../components/layout/ScrollBody';
import ProfileFields from '../../../../components/profile/ProfileFields';
import { useProfileForm } from '../../../../hooks/useProfileForm';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { useSenderChange } from '../../hooks/sender/useSenderChange';
import StepLayout from '../layout/StepLayout';
import StepHeading from '../StepHeading';

/** Step 1 while there is no profile to choose. */
export default function FirstProfileStep() {
  const { t } = useTranslation();
  const changeSender = useSenderChange();
  const { form, submitForm, isSaving } = useProfileForm({
    onSaved: changeSender,
  });
  const { isDirty } = useFormState({ control: form.control });
  useUnsavedChangesGuard(isDirty);

  return (
    <StepLayout
      requiredButton={
        <Button
          label={t('wizard.sender.createProfile')}
          isLoading={isSaving}
          onPress={() => submitForm()}
        />
      }
      nextButtonProps={{ variant: 'secondary', trailingIcon: null }}
    >
      <ScrollBody>
        <StepHeading
          title={t('wizard.sender.title')}
          subtitle={t('wizard.sender.firstProfile')}
        />
        <ProfileFields control={form.control} />
      </ScrollBody>
    </StepLayout>
  );
}
