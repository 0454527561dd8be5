import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceField from '../../../components/forms/ChoiceField';
import SelectField from '../../../components/forms/SelectField';
import SwitchField from '../../../components/forms/SwitchField';
import FormSheet from '../../../components/layout/FormSheet';
import { DOCUMENT_TYPES, PAPER_SIZES } from '../../../domain/documentOptions';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../domain/languages';

function createOptions(values, getLabel) {
  return values.map(value => ({ value, label: getLabel(value) }));
}

/** `onSave(options)` resolves to whether the options were saved. */
export default function DocumentOptionsSheet({ options, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: options });

  async function handleSubmit(values) {
    if (await onSave(values)) onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t('preview.options.title')}
      submitLabel={t('common.done')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <View>
        <SwitchField
          name="hasCoverPage"
          label={t('preview.options.coverPage')}
          hint={t('preview.options.coverPageHint')}
        />
        <SwitchField
          name="hasAcceptanceBlock"
          label={t('preview.options.acceptanceBlock')}
          hint={t('preview.options.acceptanceBlockHint')}
        />
      </View>
      <ChoiceField
        name="documentType"
        label={t('preview.options.documentType')}
        options={createOptions(DOCUMENT_TYPES, type =>
          t(`document.types.${type}`),
        )}
      />
      <ChoiceField
        name="paperSize"
        label={t('preview.options.paperSize')}
        options={createOptions(PAPER_SIZES, size =>
          t(`preview.paperSizes.${size}`),
        )}
      />
      <SelectField
        name="language"
        label={t('preview.options.language')}
        hint={t('preview.options.languageHint')}
        options={createOptions(LANGUAGES, language => LANGUAGE_NAMES[language])}
      />
    </FormSheet>
  );
}
