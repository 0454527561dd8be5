import { useTranslation } from 'react-i18next';
import BillingPeriodField from '../../../../components/forms/BillingPeriodField';
import MoreOptions from '../../../../components/forms/MoreOptions';
import SelectField from '../../../../components/forms/SelectField';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import { useDraftField } from '../../hooks/useDraftField';
import LineTaxFields from './LineTaxFields';

const OPTION_FIELDS = [
  'details',
  'taxRate',
  'secondTaxRate',
  'isOptional',
  'billingPeriod',
];

/** The item form's "More options", which start expanded when `lineItem` uses one. */
export default function ItemOptions({ ref, lineItem }) {
  const { t } = useTranslation();
  const sections = useDraftField('sections');
  const hasSections = sections.length > 0;

  return (
    <MoreOptions
      ref={ref}
      fieldNames={OPTION_FIELDS}
      summary={
        hasSections
          ? t('items.editor.optionsSummaryWithSection')
          : t('items.editor.optionsSummary')
      }
      isInitiallyExpanded={OPTION_FIELDS.some(field => lineItem[field])}
    >
      <TextField
        isMultiline
        isOptional
        name="details"
        label={t('items.fields.details')}
      />
      {hasSections && (
        <SelectField
          name="sectionId"
          label={t('items.fields.section')}
          options={[
            { value: null, label: t('items.section.none') },
            ...sections.map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
      )}
      <LineTaxFields lineItem={lineItem} />
      <BillingPeriodField />
      <SwitchField
        name="isOptional"
        label={t('items.fields.isOptional')}
        hint={t('items.editor.optionalHint')}
      />
    </MoreOptions>
  );
}
