import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/Button';
import {
  showErrorToast,
  showSuccessToast,
} from '../../../components/feedback/toasts';
import SwitchField from '../../../components/forms/SwitchField';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import ProfileFields from '../../../components/profile/ProfileFields';
import { useProfileForm } from '../../../hooks/useProfileForm';
import {
  selectProfile,
  selectProfiles,
} from '../../../store/slices/profilesSlice';
import DeleteProfileButton from '../components/DeleteProfileButton';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';

export default function ProfileEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const profileId = route.params?.profileId;
  const profile = useSelector(state => selectProfile(state, profileId));
  const isOnlyProfile = useSelector(selectProfiles).every(
    ({ id }) => id === profileId,
  );
  const { form, saveProfile, isSaving } = useProfileForm({
    profile,
    onSaved: handleSaved,
  });
  const { isDirty } = useFormState({ control: form.control });
  const closeScreen = useUnsavedChangesGuard(isDirty);

  function handleSaved() {
    closeScreen();
    showSuccessToast(t('profiles.edit.saved'));
  }

  // An invalid field that already has the focus is not scrolled back into view.
  function handleInvalid() {
    showErrorToast(t('profiles.edit.invalid'));
  }

  return (
    <Screen
      title={profileId ? t('profiles.edit.title') : t('profiles.edit.newTitle')}
      onBack={navigation.goBack}
      headerActions={
        profile && (
          <DeleteProfileButton profile={profile} onDeleted={closeScreen} />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={() => form.handleSubmit(saveProfile, handleInvalid)()}
        />
      }
    >
      <ScrollBody>
        <ProfileFields control={form.control}>
          <SwitchField
            control={form.control}
            name="isDefault"
            label={t('profiles.edit.setAsDefault')}
            hint={
              isOnlyProfile
                ? t('profiles.edit.onlyProfileHint')
                : t('profiles.edit.defaultHint')
            }
            isDisabled={isOnlyProfile}
          />
        </ProfileFields>
      </ScrollBody>
    </Screen>
  );
}
