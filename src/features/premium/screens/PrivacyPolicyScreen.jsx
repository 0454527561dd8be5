import { useTranslation } from 'react-i18next';
import LegalDocument from '../components/LegalDocument';

const SECTION_KEYS = ['storage', 'sharing', 'photos', 'purchases', 'deletion'];

export default function PrivacyPolicyScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('premium.privacy.title')}
      summary={t('premium.privacy.summary')}
      sections={SECTION_KEYS.map(sectionKey => ({
        heading: t(`premium.privacy.${sectionKey}.heading`),
        body: t(`premium.privacy.${sectionKey}.body`),
      }))}
    />
  );
}
