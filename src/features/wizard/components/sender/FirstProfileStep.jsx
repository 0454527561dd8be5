import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/buttons/Button';
import { useDiscardConfirmation } from '../../../../components/feedback/useDiscardConfirmation';
import ScrollBody from '../../../../components/layout/ScrollBody';
import ProfileFields from '../../../../components/profile/ProfileFields';
import { useProfileForm } from '../../../../hooks/useProfileForm';
import { useSenderChange } from '../../hooks/useSenderChange';
import StepLayout from '../layout/StepLayout';
import StepHeading from '../StepHeading';

/** Step 1 while there is no profile to choose. */
export default function FirstProfileStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const changeSender = useSenderChange();
  const { form, saveProfile, isSaving } = useProfileForm({
    onSaved: changeSender,
  });
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return (
    <StepLayout
      leadingButton={
        <Button
          label={t('wizard.sender.createProfile')}
          isLoading={isSaving}
          onPress={() => form.handleSubmit(saveProfile)()}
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
