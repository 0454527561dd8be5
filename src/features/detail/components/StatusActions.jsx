import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import { getNextStatuses, STATUS } from '../../../domain/status';
import { useStatusChange } from '../../../hooks/useStatusChange';
import { STATUS_ICONS } from '../utils/statusIcons';
import AcceptanceSheet from './AcceptanceSheet';
import ChangeStatusButton from './ChangeStatusButton';
import ShareSignedCopyButton from './ShareSignedCopyButton';

/** The status moves of an exportable proposal. `signedEvent` is its current signed acceptance, or null. */
export default function StatusActions({ proposal, signedEvent }) {
  const { t } = useTranslation();
  const [changeStatus, isPending] = useStatusChange(proposal.id);
  const [isAcceptanceSheetVisible, setIsAcceptanceSheetVisible] =
    useState(false);
  const { status } = proposal;
  const [likelyStatus] = getNextStatuses(status);

  function requestStatus(nextStatus) {
    const hasOptions = proposal.lineItems.some(({ isOptional }) => isOptional);
    if (nextStatus === STATUS.ACCEPTED && hasOptions) {
      setIsAcceptanceSheetVisible(true);
    } else {
      changeStatus(nextStatus);
    }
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
          />
        )}
        {Boolean(proposal.decidedAt) && (
          <ChangeStatusButton
            status={status}
            isSigned={Boolean(signedEvent)}
            onSelect={requestStatus}
          />
        )}
        {status !== STATUS.ACCEPTED && (
          <Button
            icon={STATUS_ICONS[likelyStatus]}
            label={t(`detail.mark.${likelyStatus}`)}
            isDisabled={isPending}
            onPress={() => requestStatus(likelyStatus)}
          />
        )}
        {signedEvent && (
          <ShareSignedCopyButton icon={null} decisionId={signedEvent.id} />
        )}
      </ButtonRow>
      {isAcceptanceSheetVisible && (
        <AcceptanceSheet
          proposal={proposal}
          onClose={() => setIsAcceptanceSheetVisible(false)}
        />
      )}
    </>
  );
}
