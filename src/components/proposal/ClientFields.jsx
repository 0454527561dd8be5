import { useTranslation } from 'react-i18next';
import MoreOptions from '../forms/MoreOptions';
import TextField from '../forms/TextField';

/** `suggestions` is rendered under the client name. */
export default function ClientFields({ control, suggestions }) {
  const { t } = useTranslation();
  const getFieldProps = name => ({
    control,
    name,
    label: t(`proposal.fields.${name}`),
  });

  return (
    <>
      <TextField {...getFieldProps('clientName')} type="name" />
      {suggestions}
      <TextField {...getFieldProps('clientContact')} type="name" isOptional />
      <TextField {...getFieldProps('clientEmail')} type="email" isOptional />
      <TextField
        {...getFieldProps('clientAddress')}
        type="name"
        isMultiline
        isOptional
      />
      <MoreOptions
        control={control}
        fieldNames={['clientPhone', 'clientTaxId']}
        summary={t('library.clients.moreOptions')}
      >
        <TextField {...getFieldProps('clientPhone')} type="phone" isOptional />
        <TextField
          {...getFieldProps('clientTaxId')}
          type="code"
          isOptional
          isLast
        />
      </MoreOptions>
    </>
  );
}
