import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField';

export default function ContactFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="address"
        label={t('proposal.fields.clientAddress')}
        type="name"
        isMultiline
        isOptional
      />
      <TextField
        control={control}
        name="email"
        label={t('proposal.fields.clientEmail')}
        type="email"
        autoComplete="email"
        isOptional
      />
      <TextField
        control={control}
        name="phone"
        label={t('proposal.fields.clientPhone')}
        type="phone"
        autoComplete="tel"
        isOptional
      />
      <TextField
        control={control}
        name="website"
        label={t('profiles.form.website')}
        type="url"
        isOptional
      />
      <TextField
        control={control}
        name="taxId"
        label={t('proposal.fields.clientTaxId')}
        type="code"
        isOptional
      />
    </>
  );
}
