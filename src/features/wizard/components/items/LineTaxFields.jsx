import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChoiceField from '../../../../components/forms/ChoiceField';
import FieldRow from '../../../../components/forms/FieldRow';
import PercentField from '../../../../components/forms/PercentField';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { formatDecimalInput } from '../../../../domain/decimalInput';
import { getLineTaxMode, TAX_MODES } from '../../../../domain/lineTaxMode';
import { selectDraftPricing } from '../../../../store/slices/draftSlice';

/** A blank rate keeps the proposal's, which is its placeholder. */
export default function LineTaxFields({ lineItem }) {
  const { t } = useTranslation();
  const { percentInputFormat } = useFormatter();
  const { taxRate, secondTaxRate } = useSelector(selectDraftPricing);
  const taxMode = useWatch({ name: 'taxMode' });
  const hasSecondTax =
    secondTaxRate !== null || Number(lineItem.secondTaxRate) > 0;

  return (
    <>
      <ChoiceField
        name="taxMode"
        label={t('labels.tax')}
        options={[
          { value: TAX_MODES.DEFAULT, label: t('items.editor.defaultTax') },
          { value: TAX_MODES.CUSTOM, label: t('items.editor.customTax') },
          { value: TAX_MODES.NONE, label: t('items.notTaxed') },
        ]}
      />
      {taxMode === TAX_MODES.CUSTOM && (
        <FieldRow>
          <PercentField
            autoFocus={getLineTaxMode(lineItem) !== TAX_MODES.CUSTOM}
            isLast={!hasSecondTax}
            name="taxRate"
            label={t('items.fields.taxRate')}
            placeholder={formatDecimalInput(taxRate, percentInputFormat)}
          />
          {hasSecondTax && (
            <PercentField
              isLast
              name="secondTaxRate"
              label={t('items.fields.secondTaxRate')}
              placeholder={formatDecimalInput(
                secondTaxRate,
                percentInputFormat,
              )}
            />
          )}
        </FieldRow>
      )}
    </>
  );
}
