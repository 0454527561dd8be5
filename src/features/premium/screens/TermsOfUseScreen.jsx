import { useTranslation } from 'react-i18next';
import LegalDocument from '../components/LegalDocument';

const SECTION_KEYS = ['plans', 'renewal', 'cancellation', 'content', 'backups'];

export default function TermsOfUseScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('premium.terms.title')}
      summary={t('premium.terms.summary')}
      sections={SECTION_KEYS.map(sectionKey => ({
        heading: t(`premium.terms.${sectionKey}.heading`),
        body: t(`premium.terms.${sectionKey}.body`),
      }))}
    />
  );
}
