import { useTranslation } from 'react-i18next';
import LegalDocument from '../components/LegalDocument';

const SECTION_KEYS = [
  'premium.privacy.storage',
  'premium.privacy.sharing',
  'premium.privacy.photos',
  'premium.privacy.purchases',
  'premium.privacy.deletion',
];

export default function PrivacyPolicyScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('premium.privacy.title')}
      summary={t('premium.privacy.summary')}
      sectionKeys={SECTION_KEYS}
    />
  );
}
