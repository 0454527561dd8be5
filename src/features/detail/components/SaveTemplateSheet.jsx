import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Notice from '../../../components/feedback/Notice';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useConfirmation } from '../../../components/feedback/useConfirmation';
import TextField from '../../../components/forms/TextField';
import FormSheet from '../../../components/layout/FormSheet';
import { ERROR_CODES } from '../../../domain/errors';
import { templateNameSchema } from '../../../domain/schemas/librarySchemas';
import { findClientMention } from '../../../domain/template';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveTemplate } from '../../../store/slices/librarySlice';

export default function SaveTemplateSheet({ proposal, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const form = useForm({
    defaultValues: { name: proposal.title },
    resolver: yupResolver(templateNameSchema),
  });
  const mentionedName = findClientMention(proposal);

  async function saveAndClose(request) {
    await dispatch(
      saveTemplate({ proposalId: proposal.id, ...request }),
    ).unwrap();
    onClose();
    showSuccessToast(t('templates.save.done'));
  }

  const [handleSubmit] = useAsyncAction(async ({ name }) => {
    try {
      await saveAndClose({ name });
    } catch (error) {
      if (error.code !== ERROR_CODES.NAME_IN_USE) throw error;
      const shouldReplace = await requestConfirmation({
        title: t('templates.save.replaceTitle', { name }),
        message: t('templates.save.replaceMessage'),
        confirmLabel: t('templates.replace'),
        isDestructive: true,
      });
      if (shouldReplace) await saveAndClose({ name, shouldReplace });
    }
  });

  return (
    <FormSheet
      title={t('templates.save.title')}
      form={form}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('templates.name')}
        hint={t('templates.save.hint')}
        isLast
      />
      {mentionedName && (
        <Notice
          tone="warning"
          message={t('templates.save.clientMention', { name: mentionedName })}
        />
      )}
    </FormSheet>
  );
}
