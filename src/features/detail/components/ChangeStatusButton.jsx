import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import ActionSheet from '../../../components/layout/ActionSheet';
import { getNextStatuses } from '../../../domain/status';
import { STATUS_ICONS } from '../utils/statusIcons';

/** Corrects a decision, through a sheet of the statuses that can follow `status`. */
export default function ChangeStatusButton({ status, isSigned, onSelect }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('detail.actions.changeStatus')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('detail.actions.changeStatus')}
        actions={getNextStatuses(status).map(nextStatus => ({
          icon: STATUS_ICONS[nextStatus],
          label: t(`detail.mark.${nextStatus}`),
          subtitle: isSigned ? t('detail.signatureKept') : null,
          onPress: () => onSelect(nextStatus),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
