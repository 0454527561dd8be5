import { useTranslation } from 'react-i18next';
import PercentField from '../forms/PercentField';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';

/** The inputs for TAX_DETAIL_FIELDS. */
export default function TaxDetailFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="taxName"
        label={t('profiles.tax.name')}
        placeholder={t('profiles.tax.namePlaceholder')}
        type="name"
        isOptional
      />
      <TextField
        control={control}
        name="secondTaxName"
        label={t('profiles.tax.secondName')}
        type="name"
        isOptional
      />
      <PercentField
        control={control}
        name="secondTaxRate"
        label={t('profiles.tax.secondRate')}
        hint={t('profiles.tax.secondRateHint')}
        isOptional
      />
      <SwitchField
        control={control}
        name="pricesIncludeTax"
        label={t('profiles.tax.pricesIncludeTax')}
        hint={t('profiles.tax.pricesIncludeTaxHint')}
      />
      <TextField
        control={control}
        name="taxNote"
        label={t('profiles.tax.note')}
        hint={t('profiles.tax.noteHint')}
        isMultiline
        isOptional
      />
    </>
  );
}
