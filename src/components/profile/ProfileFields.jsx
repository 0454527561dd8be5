import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TAX_DETAIL_FIELDS } from '../../domain/schemas/taxSchema';
import { SPACING } from '../../theme/metrics';
import MoreOptions from '../forms/MoreOptions';
import TextField from '../forms/TextField';
import SectionLabel from '../layout/SectionLabel';
import CurrencyAndRateFields from '../proposal/CurrencyAndRateFields';
import TaxDetailFields from '../proposal/TaxDetailFields';
import BrandColorField from './BrandColorField';
import ContactFields from './ContactFields';
import LogoField from './LogoField';

const MORE_OPTIONS_FIELDS = ['brandColor', 'legalFooter', ...TAX_DETAIL_FIELDS];

/** `control` belongs to the form of `useProfileForm`. `children` follow the tax rate. */
export default function ProfileFields({ control, children }) {
  const { t } = useTranslation();
  return (
    <>
      <LogoField control={control} />
      <TextField
        control={control}
        name="name"
        label={t('profiles.form.name')}
        placeholder={t('profiles.form.namePlaceholder')}
        type="name"
      />
      <CurrencyAndRateFields control={control} />
      {children}

      <SectionLabel title={t('profiles.form.contact')} style={styles.section} />
      <ContactFields control={control} />

      <SectionLabel
        title={t('profiles.form.defaults')}
        style={styles.section}
      />
      <TextField
        control={control}
        name="defaultTerms"
        label={t('proposal.fields.terms')}
        placeholder={t('profiles.form.termsPlaceholder')}
        isMultiline
        isOptional
      />
      <TextField
        control={control}
        name="paymentDetails"
        label={t('proposal.fields.paymentDetails')}
        placeholder={t('profiles.form.paymentPlaceholder')}
        isMultiline
        isOptional
      />

      <MoreOptions
        control={control}
        fieldNames={MORE_OPTIONS_FIELDS}
        summary={t('profiles.form.moreSummary')}
      >
        <BrandColorField control={control} />
        <TextField
          control={control}
          name="legalFooter"
          label={t('profiles.form.legalFooter')}
          hint={t('profiles.form.legalFooterHint')}
          isMultiline
          isOptional
        />
        <SectionLabel
          title={t('profiles.form.taxDetails')}
          style={styles.section}
        />
        <TaxDetailFields control={control} />
      </MoreOptions>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.lg, paddingHorizontal: 0 },
});
