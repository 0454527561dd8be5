import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../buttons/Button';
import ButtonRow from '../buttons/ButtonRow';
import { useDiscardConfirmation } from '../feedback/useDiscardConfirmation';
import Sheet from './Sheet';

/**
 * `form` is the result of `useForm`. Submitting does not close the sheet, so
 * that a failed save keeps the input: `onSubmit` closes it on success.
 * With `closesIfUnchanged`, submitting an untouched form closes it without validation.
 */
export default function FormSheet({
  form,
  submitLabel,
  secondaryButton,
  summary,
  closesIfUnchanged,
  onSubmit,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  async function requestClose() {
    if (isDirty && !(await confirmDiscard())) return;
    form.reset();
    onClose();
  }

  function submitForm() {
    if (closesIfUnchanged && !isDirty) return onClose();
    return form.handleSubmit(values => onSubmit(values))();
  }

  const footer = (
    <>
      {summary}
      <ButtonRow>
        {secondaryButton}
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet footer={footer} onClose={requestClose} {...sheetProps} />
    </FormProvider>
  );
}
