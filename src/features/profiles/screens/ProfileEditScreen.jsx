import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/Button';
import { showSuccessToast } from '../../../components/feedback/toasts';
import SwitchField from '../../../components/forms/SwitchField';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import ProfileFields from '../../../components/profile/ProfileFields';
import { useProfileForm } from '../../../hooks/useProfileForm';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import {
  selectProfile,
  selectProfiles,
} from '../../../store/slices/profilesSlice';
import DeleteProfileButton from '../components/DeleteProfileButton';

export default function ProfileEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const profileId = route.params?.profileId;
  const profile = useSelector(state => selectProfile(state, profileId));
  const isOnlyProfile = useSelector(selectProfiles).every(
    ({ id }) => id === profileId,
  );
  const { form, submitForm, isSaving } = useProfileForm({
    profile,
    onSaved: handleSaved,
  });
  const { isDirty } = useFormState({ control: form.control });
  const closeScreen = useUnsavedChangesGuard(isDirty);

  function handleSaved() {
    closeScreen();
    showSuccessToast(t('profiles.edit.saved'));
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
          onPress={() => submitForm()}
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
