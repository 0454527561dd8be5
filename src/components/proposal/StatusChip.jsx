import { useTranslation } from 'react-i18next';
import { STATUS } from '../../domain/status';
import Badge from '../feedback/Badge';

const STATUS_TONES = {
  [STATUS.DRAFT]: 'neutral',
  [STATUS.SENT]: 'info',
  [STATUS.ACCEPTED]: 'success',
  [STATUS.DECLINED]: 'error',
};

export default function StatusChip({ status, style }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.status.${status}`)}
      tone={STATUS_TONES[status]}
      style={style}
    />
  );
}
