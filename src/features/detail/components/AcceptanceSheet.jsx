import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Sheet from '../../../components/layout/Sheet';
import TotalsSummary from '../../../components/proposal/TotalsSummary';
import { STATUS } from '../../../domain/status';
import { calculateTotals } from '../../../domain/totals';
import { useStatusChange } from '../../../hooks/useStatusChange';
import OptionChecklist from './OptionChecklist';

/** Asks which optional lines the client chose, and marks the proposal Accepted with them. */
export default function AcceptanceSheet({ proposal, onClose }) {
  const { t } = useTranslation();
  const [selectedLineItemIds, setSelectedLineItemIds] = useState([]);
  const [changeStatus, isPending] = useStatusChange(proposal.id, onClose);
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
            isLoading={isPending}
            onPress={() => changeStatus(STATUS.ACCEPTED, selectedLineItemIds)}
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
