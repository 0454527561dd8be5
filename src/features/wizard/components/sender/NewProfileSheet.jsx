import { useTranslation } from 'react-i18next';
import FormSheet from '../../../../components/layout/FormSheet';
import ProfileFields from '../../../../components/profile/ProfileFields';
import { useProfileForm } from '../../../../hooks/useProfileForm';

export default function NewProfileSheet({ onSaved, onClose }) {
  const { t } = useTranslation();
  const { form, saveProfile } = useProfileForm({ onSaved });

  return (
    <FormSheet
      form={form}
      title={t('wizard.sender.addProfile')}
      submitLabel={t('wizard.sender.createProfile')}
      onSubmit={saveProfile}
      onClose={onClose}
    >
      <ProfileFields control={form.control} />
    </FormSheet>
  );
}
