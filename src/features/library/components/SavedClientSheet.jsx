import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ClientFields from '../../../components/proposal/ClientFields';
import { CLIENT_FIELDS } from '../../../domain/proposal';
import { clientSchema } from '../../../domain/schemas/proposalSchemas';
import { updateSavedClient } from '../../../store/slices/librarySlice';
import RecordSheet from './RecordSheet';

export default function SavedClientSheet({ record, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: Object.fromEntries(
      CLIENT_FIELDS.map(field => [field, record[field] ?? '']),
    ),
    resolver: yupResolver(clientSchema),
  });

  return (
    <RecordSheet
      title={t('library.clients.edit')}
      listName="clients"
      record={record}
      nameField="clientName"
      form={form}
      createUpdateAction={changes =>
        updateSavedClient({ recordId: record.id, changes })
      }
      onClose={onClose}
    >
      <ClientFields control={form.control} />
    </RecordSheet>
  );
}
