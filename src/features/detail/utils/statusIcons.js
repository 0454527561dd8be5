import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { STATUS } from '../../../domain/status';

export const STATUS_ICONS = {
  [STATUS.SENT]: Send,
  [STATUS.ACCEPTED]: Check,
  [STATUS.DECLINED]: X,
};
