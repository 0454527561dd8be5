import { STATUS } from '../../domain/status';

export const STATUS_TONES = {
  [STATUS.DRAFT]: 'neutral',
  [STATUS.SENT]: 'info',
  [STATUS.ACCEPTED]: 'success',
  [STATUS.DECLINED]: 'error',
};
