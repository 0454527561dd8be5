import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import TextField from '../../../../components/forms/TextField';
import ScrollBody from '../../../../components/layout/ScrollBody';
import ClientFields from '../../../../components/proposal/ClientFields';
import { CLIENT_FIELDS } from '../../../../domain/proposal';
import { clientStepSchema } from '../../../../domain/schemas/proposalSchemas';
import { useStepForm } from '../../hooks/useStepForm';
import StepLayout from '../layout/StepLayout';
import ClientSuggestions from '../library/ClientSuggestions';
import StepHeading from '../StepHeading';

export default function ClientStep() {
  const { t } = useTranslation();
  const { control, setValue } = useStepForm(clientStepSchema);
  const clientName = useWatch({ control, name: 'clientName' });
  // A name that was selected, or was there when the step opened, needs no suggestions.
  const [selectedName, setSelectedName] = useState(clientName);
  const hasSuggestions = clientName === '' || clientName !== selectedName;

  function selectClient(client) {
    Keyboard.dismiss();
    setSelectedName(client.clientName);
    for (const field of CLIENT_FIELDS)
      setValue(field, client[field], { shouldValidate: true });
  }

  return (
    <StepLayout>
      <ScrollBody>
        <StepHeading
          title={t('wizard.client.title')}
          subtitle={t('wizard.client.subtitle')}
        />
        <TextField
          control={control}
          name="title"
          label={t('proposal.fields.title')}
        />
        <ClientFields
          control={control}
          suggestions={
            hasSuggestions && (
              <ClientSuggestions query={clientName} onSelect={selectClient} />
            )
          }
        />
      </ScrollBody>
    </StepLayout>
  );
}
