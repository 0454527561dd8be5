import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import StructuredText from '../../../../components/proposal/StructuredText';
import DetailCard from './DetailCard';

const ICONS_BY_FIELD = {
  intro: MessageSquareText,
  scope: ListChecks,
  terms: ScrollText,
  paymentDetails: Landmark,
  notes: StickyNote,
};

/** Shows `proposal[field]`, or nothing when it is blank. */
export default function TextCard({ proposal, field }) {
  const { t } = useTranslation();
  if (!proposal[field]?.trim()) return null;
  return (
    <DetailCard icon={ICONS_BY_FIELD[field]} title={t(`document.${field}`)}>
      <StructuredText text={proposal[field]} />
    </DetailCard>
  );
}
