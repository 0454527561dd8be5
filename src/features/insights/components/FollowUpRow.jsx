import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppPressable from '../../../components/buttons/AppPressable';
import Chip from '../../../components/buttons/Chip';
import Avatar from '../../../components/layout/Avatar';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import AppText from '../../../components/text/AppText';
import { ROUTES } from '../../../constants/routeNames';
import { countDaysBetween, toCalendarDate } from '../../../domain/dates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useExpiryLabel } from '../../../hooks/useExpiryLabel';
import { composeFollowUp } from '../../../store/thunks/followUpThunks';
import { SPACING } from '../../../theme/metrics';

const MIN_WIDTH_WITH_AVATAR = 350;

export default function FollowUpRow({ proposal, today }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isStacked = useIsNarrow();
  const hasAvatar = !useIsNarrow(MIN_WIDTH_WITH_AVATAR);
  const { id, title, clientName, sentAt } = proposal;
  const [requestFollowUp, isPending] = useAsyncAction(
    () => dispatch(composeFollowUp(id)).unwrap(),
    t('insights.followUp.failed'),
  );
  const expiryLabel = useExpiryLabel(proposal, today);
  const reason =
    expiryLabel ??
    t('insights.followUp.noReply', {
      count: countDaysBetween(toCalendarDate(sentAt), today),
    });

  return (
    <View style={[styles.row, !isStacked && styles.columns]}>
      <AppPressable
        aria-label={`${title}, ${clientName}, ${reason}`}
        style={[styles.proposal, !isStacked && styles.fill]}
        onPress={() =>
          navigation.navigate(ROUTES.PROPOSAL_DETAIL, { proposalId: id })
        }
      >
        {hasAvatar && <Avatar name={clientName} />}
        <View style={styles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color={expiryLabel ? 'warning' : 'onSurfaceVariant'}
          >
            {reason}
          </AppText>
        </View>
      </AppPressable>
      <Chip
        label={t('insights.followUp.action')}
        aria-label={`${t('insights.followUp.action')}, ${title}`}
        isLoading={isPending}
        onPress={() => requestFollowUp()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center' },
  proposal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
