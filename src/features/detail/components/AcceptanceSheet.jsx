import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Sheet from '../../../components/layout/Sheet';
import TotalsSummary from '../../../components/proposal/TotalsSummary';
import { calculateTotals } from '../../../domain/totals';
import OptionChecklist from './OptionChecklist';

/** Asks which optional lines the client chose, and calls `onAccept(selectedLineItemIds)`. */
export default function AcceptanceSheet({
  proposal,
  isSaving,
  onAccept,
  onClose,
}) {
  const { t } = useTranslation();
  const [selectedLineItemIds, setSelectedLineItemIds] = useState([]);
  return (
    <Sheet
      title={t('detail.optionsQuestion')}
      onClose={onClose}
      footer={
        <>
          <TotalsSummary
            hasLargeTotal
            proposal={proposal}
            totals={calculateTotals(proposal, selectedLineItemIds)}
          />
          <Button
            icon={Check}
            label={t('detail.mark.Accepted')}
            isLoading={isSaving}
            onPress={() => onAccept(selectedLineItemIds)}
          />
        </>
      }
    >
      <OptionChecklist
        proposal={proposal}
        selectedLineItemIds={selectedLineItemIds}
        onChange={setSelectedLineItemIds}
      />
    </Sheet>
  );
}
