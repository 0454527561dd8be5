import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { getNextStatuses, STATUS } from '../../../domain/status';
import { useStatusChange } from '../../../hooks/useStatusChange';
import { SPACING } from '../../../theme/metrics';
import { useDoubleTapDetection } from '../../../hooks/useDoubleTapDetection';
import { STATUS_ICONS } from '../utils/statusIcons';
import AcceptanceSheet from './AcceptanceSheet';
import ChangeStatusButton from './ChangeStatusButton';

const MIN_WIDTH_WITH_ICON = 360;

/** The status moves of an exportable proposal. */
export default function StatusActions({ proposal, isSigned }) {
  const { t } = useTranslation();
  const hasIcon = !useIsNarrow(MIN_WIDTH_WITH_ICON);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const [changeStatus, isPending] = useStatusChange(proposal.id, closeSheet);
  // The next action's button replaces the tapped one before a double tap has ended.
  const detectDoubleTap = useDoubleTapDetection();
  const { status } = proposal;
  const [likelyStatus] = getNextStatuses(status);

  function requestStatus(nextStatus) {
    if (detectDoubleTap()) return;
    const hasOptions = proposal.lineItems.some(({ isOptional }) => isOptional);
    if (nextStatus === STATUS.ACCEPTED && hasOptions) setIsSheetVisible(true);
    else changeStatus(nextStatus);
  }

  function acceptWithOptions(selectedLineItemIds) {
    if (selectedLineItemIds.length === 0 && detectDoubleTap()) return;
    changeStatus(STATUS.ACCEPTED, selectedLineItemIds);
  }

  return (
    <>
      <ButtonRow>
        {status === STATUS.SENT && (
          <Button
            variant="secondary"
            label={t('common.status.Declined')}
            aria-label={t('detail.mark.Declined')}
            isDisabled={isPending}
            onPress={() => requestStatus(STATUS.DECLINED)}
            style={styles.secondaryButton}
          />
        )}
        {Boolean(proposal.decidedAt) && (
          <ChangeStatusButton
            status={status}
            isSigned={isSigned}
            onSelect={requestStatus}
            style={styles.secondaryButton}
          />
        )}
        {status !== STATUS.ACCEPTED && (
          <Button
            icon={hasIcon && STATUS_ICONS[likelyStatus]}
            label={t(`detail.mark.${likelyStatus}`)}
            isDisabled={isPending}
            onPress={() => requestStatus(likelyStatus)}
            style={styles.primaryButton}
          />
        )}
      </ButtonRow>
      {isSheetVisible && (
        <AcceptanceSheet
          proposal={proposal}
          isSaving={isPending}
          onAccept={acceptWithOptions}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

// Less than the default padding, so that two buttons share a row on a 320 pt screen.
const styles = StyleSheet.create({
  secondaryButton: { paddingHorizontal: SPACING.lg },
  primaryButton: { paddingHorizontal: SPACING.sm },
});
