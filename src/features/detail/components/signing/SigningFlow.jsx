import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/buttons/Button';
import { useDiscardConfirmation } from '../../../../components/feedback/useDiscardConfirmation';
import Screen from '../../../../components/layout/Screen';
import { calculateTotals } from '../../../../domain/totals';
import { useSignatureForm } from '../../hooks/useSignatureForm';
import ReviewStep from './ReviewStep';
import SignatureStep from './SignatureStep';
import SignedConfirmation from './SignedConfirmation';

/** The client reads `snapshot`, then chooses options and signs it. */
export default function SigningFlow({ proposalId, snapshot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [step, setStep] = useState('review');
  const { control, toggleOption, isDirty, isSaving, submitSignature } =
    useSignatureForm(proposalId, () => setStep('signed'));
  const { proposal, sender, options } = snapshot;
  const selectedLineItemIds = useWatch({
    control,
    name: 'selectedLineItemIds',
  });
  const totals = useMemo(
    () => calculateTotals(proposal, selectedLineItemIds),
    [proposal, selectedLineItemIds],
  );

  usePreventRemove(
    step === 'signature' || (step === 'review' && isDirty),
    async ({ data }) => {
      if (step === 'signature') setStep('review');
      else if (await confirmDiscard()) navigation.dispatch(data.action);
    },
  );

  const headerProps = {
    title: sender.name,
    subtitle: `${t(`document.types.${options.documentType}`)} ${proposal.number}`,
  };

  if (step === 'signed') {
    return <SignedConfirmation onDone={navigation.goBack} {...headerProps} />;
  }
  if (step === 'signature') {
    return (
      <Screen
        onBack={() => setStep('review')}
        footer={
          <Button
            label={t('detail.signing.accept')}
            isLoading={isSaving}
            onPress={() => submitSignature()}
          />
        }
        {...headerProps}
      >
        <SignatureStep
          control={control}
          proposal={proposal}
          totals={totals}
          selectedLineItemIds={selectedLineItemIds}
          onToggleOption={toggleOption}
        />
      </Screen>
    );
  }
  return (
    <Screen
      onClose={navigation.goBack}
      footer={
        <Button
          label={t('detail.signing.continue')}
          trailingIcon={ArrowRight}
          onPress={() => setStep('signature')}
        />
      }
      {...headerProps}
    >
      <ReviewStep
        snapshot={snapshot}
        totals={totals}
        selectedLineItemIds={selectedLineItemIds}
      />
    </Screen>
  );
}
