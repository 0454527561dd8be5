import { useTranslation } from 'react-i18next';
import { TAX_DETAIL_FIELDS } from '../../domain/schemas/taxSchema';
import MoreOptions from '../forms/MoreOptions';
import CurrencyAndRateFields from './CurrencyAndRateFields';
import TaxDetailFields from './TaxDetailFields';

/** The inputs for `createTaxSchema`. */
export default function TaxFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <CurrencyAndRateFields control={control} />
      <MoreOptions
        control={control}
        fieldNames={TAX_DETAIL_FIELDS}
        summary={t('profiles.tax.moreSummary')}
      >
        <TaxDetailFields control={control} />
      </MoreOptions>
    </>
  );
}
