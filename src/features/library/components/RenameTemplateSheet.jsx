import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField';
import { templateNameSchema } from '../../../domain/schemas/librarySchemas';
import { renameTemplate } from '../../../store/slices/librarySlice';
import RecordSheet from './RecordSheet';

export default function RenameTemplateSheet({ record, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name: record.name },
    resolver: yupResolver(templateNameSchema),
  });

  return (
    <RecordSheet
      title={t('templates.rename')}
      listName="templates"
      record={record}
      nameField="name"
      form={form}
      createUpdateAction={changes =>
        renameTemplate({ recordId: record.id, changes })
      }
      onClose={onClose}
    >
      <TextField name="name" label={t('templates.name')} isLast />
    </RecordSheet>
  );
}
