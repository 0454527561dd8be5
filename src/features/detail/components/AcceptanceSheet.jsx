import Check from 'lucide-react-native/icons/check';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import DoubleTapGuard from '../../../components/buttons/DoubleTapGuard';
import Sheet from '../../../components/layout/Sheet';
import TotalsSummary from '../../../components/proposal/TotalsSummary';
import { calculateTotals } from '../../../domain/totals';
import { toggleSelectedId } from '../utils/selection';
import OptionChecklist from './OptionChecklist';

/** Asks which optional lines the client chose, and calls `onAccept(selectedLineItemIds)`. */
export default function AcceptanceSheet({
  proposal,
  isSaving,
  onAccept,
  onClose,
}) {
  const { t } = useTranslation();
  const [selectedLineItemIds, toggleOption] = useReducer(toggleSelectedId, []);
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
          <DoubleTapGuard>
            <Button
              icon={Check}
              label={t('detail.mark.Accepted')}
              isLoading={isSaving}
              onPress={() => onAccept(selectedLineItemIds)}
            />
          </DoubleTapGuard>
        </>
      }
    >
      <OptionChecklist
        proposal={proposal}
        selectedLineItemIds={selectedLineItemIds}
        onToggle={toggleOption}
      />
    </Sheet>
  );
}
