import { useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../components/buttons/Button';
import ScrollBody from '../../../../components/layout/ScrollBody';
import { useFreeLimit } from '../../../../hooks/useFreeLimit';
import { selectProfiles } from '../../../../store/slices/profilesSlice';
import { useDraftField } from '../../hooks/useDraftField';
import { useSenderChange } from '../../hooks/sender/useSenderChange';
import { useSenderStepCompletion } from '../../hooks/sender/useSenderStepCompletion';
import StepLayout from '../layout/StepLayout';
import TemplatePicker from '../library/TemplatePicker';
import StepHeading from '../StepHeading';
import NewProfileSheet from './NewProfileSheet';
import SenderOption from './SenderOption';

export default function SenderStep() {
  const { t } = useTranslation();
  const { params } = useRoute();
  const profiles = useSelector(selectProfiles);
  const isNewDraft = useDraftField('id') === null;
  const profileId = useDraftField('profileId');
  const changeSender = useSenderChange();
  const runWithinLimit = useFreeLimit('profile');
  const [isAddingProfile, setIsAddingProfile] = useState(false);
  const [template, setTemplate] = useState(null);
  const [completeStep, isCompleting] = useSenderStepCompletion(template);

  function selectNewProfile(newProfileId) {
    setIsAddingProfile(false);
    changeSender(newProfileId);
  }

  return (
    <StepLayout
      nextButtonProps={{ isLoading: isCompleting }}
      onStepChange={completeStep}
    >
      <ScrollBody>
        <StepHeading
          title={t('wizard.sender.title')}
          subtitle={t('wizard.sender.subtitle')}
        />
        {profiles.map(profile => (
          <SenderOption
            key={profile.id}
            profile={profile}
            isSelected={profile.id === profileId}
            onPress={() => changeSender(profile.id)}
          />
        ))}
        <Button
          variant="text"
          icon={Plus}
          label={t('wizard.sender.addProfile')}
          onPress={() => runWithinLimit(() => setIsAddingProfile(true))}
        />
        <TemplatePicker
          selectedTemplate={template}
          isInitiallyOpen={isNewDraft && params?.showTemplates}
          onSelect={setTemplate}
        />
      </ScrollBody>
      {isAddingProfile && (
        <NewProfileSheet
          onSaved={selectNewProfile}
          onClose={() => setIsAddingProfile(false)}
        />
      )}
    </StepLayout>
  );
}
