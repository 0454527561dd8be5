import { useTranslation } from 'react-i18next';
import Badge from '../feedback/Badge';
import { STATUS_TONES } from './statusTones';

export default function StatusChip({ status }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
