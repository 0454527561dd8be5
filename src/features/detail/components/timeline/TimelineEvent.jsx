import { useNavigation } from '@react-navigation/native';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../../../components/proposal/statusTones';
import { useLabels } from '../../../../components/proposal/useLabels';
import AppText from '../../../../components/text/AppText';
import { ROUTES } from '../../../../constants/routeNames';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { STATUS } from '../../../../domain/status';
import { STATUS_ICONS } from '../../utils/statusIcons';
import ShareSignedCopyButton from './ShareSignedCopyButton';
import TimelineEntry from './TimelineEntry';

/** One event of `listTimelineEvents`. A sending or a signature opens as a PDF. */
export default function TimelineEvent({ event, proposalId, isLast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useLabels();
  const { formatTimestampDate } = useFormatter();
  const { id, status, revisionNumber, signerName, correctedAt } = event;

  const openPreview = source =>
    navigation.navigate(ROUTES.PDF_PREVIEW, { proposalId, ...source });

  const total = labels.formatDisplayTotals(event.displayTotals, event.currency);
  const rowProps = {
    icon: signerName ? Signature : STATUS_ICONS[status],
    tone: correctedAt ? 'neutral' : STATUS_TONES[status],
    subtitle: `${formatTimestampDate(event.timestamp)} · ${total}`,
    isLast,
  };

  if (status === STATUS.SENT) {
    return (
      <TimelineEntry
        title={t('detail.timeline.sent', { revisionNumber })}
        onPress={() => openPreview({ revisionId: id })}
        {...rowProps}
      />
    );
  }
  if (!signerName) {
    return (
      <TimelineEntry
        title={t(`detail.statusChanged.${status}`)}
        {...rowProps}
      />
    );
  }
  return (
    <TimelineEntry
      title={t('detail.timeline.signed', { signerName })}
      onPress={() => openPreview({ decisionId: id })}
      {...rowProps}
    >
      {Boolean(correctedAt) && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('detail.timeline.corrected', {
            date: formatTimestampDate(correctedAt),
          })}
        </AppText>
      )}
      <ShareSignedCopyButton decisionId={id} />
    </TimelineEntry>
  );
}
