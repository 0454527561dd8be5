import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import DoubleTapGuard from '../../../components/buttons/DoubleTapGuard';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { getNextStatuses, STATUS } from '../../../domain/status';
import { useStatusChange } from '../../../hooks/useStatusChange';
import { SPACING } from '../../../theme/metrics';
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
  const { status } = proposal;
  const [likelyStatus] = getNextStatuses(status);

  function requestStatus(nextStatus) {
    const hasOptions = proposal.lineItems.some(({ isOptional }) => isOptional);
    if (nextStatus === STATUS.ACCEPTED && hasOptions) setIsSheetVisible(true);
    else changeStatus(nextStatus);
  }

  return (
    <>
      <DoubleTapGuard key={status}>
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
      </DoubleTapGuard>
      {isSheetVisible && (
        <AcceptanceSheet
          proposal={proposal}
          isSaving={isPending}
          onAccept={selectedLineItemIds =>
            changeStatus(STATUS.ACCEPTED, selectedLineItemIds)
          }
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
