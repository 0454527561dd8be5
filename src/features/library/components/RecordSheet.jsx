import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import DeleteButton from '../../../components/buttons/DeleteButton';
import { showSuccessToast } from '../../../components/feedback/toasts';
import { useConfirmation } from '../../../components/feedback/useConfirmation';
import FormSheet from '../../../components/layout/FormSheet';
import AppText from '../../../components/text/AppText';
import { ERROR_CODES } from '../../../domain/errors';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { deleteLibraryRecord } from '../../../store/slices/librarySlice';

/**
 * Saves or deletes one library record. `createUpdateAction(values)` returns the
 * thunk that saves it, and a name conflict is shown on the field `nameField`.
 */
export default function RecordSheet({
  listName,
  record,
  nameField,
  form,
  createUpdateAction,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();

  const [saveRecord] = useAsyncAction(async values => {
    try {
      await dispatch(createUpdateAction(values)).unwrap();
      onClose();
    } catch (error) {
      if (error.code !== ERROR_CODES.NAME_IN_USE) throw error;
      form.setError(
        nameField,
        { message: { code: 'nameInUse' } },
        { shouldFocus: true },
      );
    }
  });

  const [requestDelete] = useAsyncAction(async () => {
    const name = record[nameField];
    const isConfirmed = await requestConfirmation({
      title: t('library.deleteTitle', { name }),
      message: t('library.proposalsUnchanged'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await dispatch(
      deleteLibraryRecord({ listName, recordId: record.id }),
    ).unwrap();
    onClose();
    showSuccessToast(t('library.deleted', { name }));
  });

  return (
    <FormSheet
      form={form}
      headerActions={<DeleteButton onPress={requestDelete} />}
      summary={
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('library.proposalsUnchanged')}
        </AppText>
      }
      onSubmit={saveRecord}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
