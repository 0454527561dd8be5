import { useTranslation } from 'react-i18next';
import LegalDocument from '../components/LegalDocument';

const SECTION_KEYS = [
  'premium.terms.plans',
  'premium.terms.renewal',
  'premium.terms.cancellation',
  'premium.terms.content',
  'premium.terms.backups',
];

export default function TermsOfUseScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('premium.terms.title')}
      summary={t('premium.terms.summary')}
      sectionKeys={SECTION_KEYS}
    />
  );
}
