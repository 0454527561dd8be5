import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import Button from '../../../../components/buttons/Button';
import TextField from '../../../../components/forms/TextField';
import FormSheet from '../../../../components/layout/FormSheet';
import { useServices } from '../../../../contexts/ServicesContext';
import { createRequiredTextSchema } from '../../../../domain/schemas/textSchemas';
import { upsertSection } from '../../../../domain/sections';
import { usePricingEditor } from '../../hooks/items/usePricingEditor';

const sectionSchema = object({ title: createRequiredTextSchema() });

/** Renames `section`, or adds a section when there is none. */
export default function SectionEditorSheet({ section, onAddItem, onClose }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { updatePricing } = usePricingEditor();
  const [sectionId] = useState(() => section?.id ?? createId());
  const form = useForm({
    defaultValues: { title: section?.title ?? '' },
    resolver: yupResolver(sectionSchema),
  });

  function saveSection({ title }) {
    updatePricing(pricing => upsertSection(pricing, { id: sectionId, title }));
    onClose();
  }

  function saveAndAddItem(values) {
    saveSection(values);
    onAddItem({ sectionId });
  }

  return (
    <FormSheet
      title={section ? t('items.section.rename') : t('items.section.add')}
      form={form}
      secondaryButton={
        !section && (
          <Button
            variant="secondary"
            label={t('items.section.saveAndAddItem')}
            onPress={() => form.handleSubmit(saveAndAddItem)()}
          />
        )
      }
      onSubmit={saveSection}
      onClose={onClose}
    >
      <TextField
        autoFocus
        isLast
        name="title"
        label={t('items.section.title')}
        onSubmitEditing={() => form.handleSubmit(saveSection)()}
      />
    </FormSheet>
  );
}
