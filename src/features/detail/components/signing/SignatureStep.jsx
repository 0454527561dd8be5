import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from '../../../../components/forms/TextField';
import Card from '../../../../components/layout/Card';
import ScrollBody from '../../../../components/layout/ScrollBody';
import TotalsSummary from '../../../../components/proposal/TotalsSummary';
import AppText from '../../../../components/text/AppText';
import OptionChecklist from '../OptionChecklist';
import SignatureField from './SignatureField';

export default function SignatureStep({
  control,
  proposal,
  totals,
  selectedLineItemIds,
  onToggleOption,
}) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const { submitCount } = useFormState({ control });

  // The fields that can have an error are the last ones.
  useEffect(() => {
    if (submitCount > 0) scrollViewRef.current.scrollToEnd();
  }, [submitCount]);

  return (
    <ScrollBody ref={scrollViewRef}>
      <AppText role="heading" variant="title">
        {proposal.title}
      </AppText>
      <OptionChecklist
        title={t('detail.signing.options')}
        proposal={proposal}
        selectedLineItemIds={selectedLineItemIds}
        onToggle={onToggleOption}
      />
      <Card>
        <TotalsSummary hasLargeTotal proposal={proposal} totals={totals} />
      </Card>
      <TextField
        isLast
        control={control}
        name="signerName"
        type="name"
        // Autofill would offer the name of the device's owner, not the client's.
        autoComplete="off"
        label={t('detail.signing.name')}
      />
      <SignatureField control={control} name="strokes" />
    </ScrollBody>
  );
}
