import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/buttons/Button';
import Sheet from '../components/layout/Sheet';

/** The date is selected on Done, because `Calendar` also changes it when the month is turned. */
export default function DateSheet({
  Calendar,
  title,
  value,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [pendingDate, setPendingDate] = useState(value);

  function handleDone() {
    onClose();
    onSelect(pendingDate);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={handleDone} />}
    >
      <Calendar label={title} value={pendingDate} onChange={setPendingDate} />
    </Sheet>
  );
}
