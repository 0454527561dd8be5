import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import ActionSheet from '../../../components/layout/ActionSheet';
import { getNextStatuses, STATUS } from '../../../domain/status';
import { STATUS_ICONS } from '../utils/statusIcons';

/** Corrects a decision, through a sheet of the statuses that can follow `status`. */
export default function ChangeStatusButton({
  status,
  isSigned,
  onSelect,
  style,
}) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // An accepted proposal has no primary action to share the row with.
  const isAlone = status === STATUS.ACCEPTED;
  return (
    <>
      <Button
        variant="secondary"
        label={isAlone ? t('detail.actions.changeStatus') : t('detail.status')}
        aria-label={t('detail.actions.changeStatus')}
        trailingIcon={ChevronUp}
        onPress={() => setIsSheetVisible(true)}
        style={style}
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
