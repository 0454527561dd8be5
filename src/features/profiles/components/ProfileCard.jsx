import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/feedback/Badge';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import ProfileLogo from '../../../components/profile/ProfileLogo';
import { useLabels } from '../../../components/proposal/useLabels';
import AppText from '../../../components/text/AppText';
import Icon from '../../../components/text/Icon';
import { getSenderDefaults } from '../../../domain/proposal';
import { SPACING } from '../../../theme/metrics';
import { useProposalCount } from '../hooks/useProposalCount';

// Below this window width, the full-size logo and name leave no room for a long word.
const FULL_SIZE_WIDTH = 360;

export default function ProfileCard({ profile, onPress }) {
  const { t } = useTranslation();
  const { formatCurrencyAndTax } = useLabels();
  const isCompact = useIsNarrow(FULL_SIZE_WIDTH);
  const proposalCount = useProposalCount(profile.id);

  const taxLabel = formatCurrencyAndTax(getSenderDefaults(profile));
  const countLabel = t('profiles.list.proposalCount', { count: proposalCount });
  const defaultLabel = profile.isDefault && t('profiles.list.default');
  const accessibleName = [profile.name, taxLabel, countLabel, defaultLabel]
    .filter(Boolean)
    .join(', ');

  return (
    <Card aria-label={accessibleName} onPress={onPress} style={styles.card}>
      <View style={styles.identity}>
        <ProfileLogo profile={profile} size={isCompact ? 'md' : 'lg'} />
        <View style={styles.texts}>
          <AppText variant={isCompact ? 'bodyStrong' : 'heading'}>
            {profile.name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {taxLabel}
          </AppText>
        </View>
        <Icon icon={ChevronRight} size="sm" color="onSurfaceVariant" />
      </View>
      <Divider />
      <View style={styles.footer}>
        <Icon icon={FileText} size="sm" color="onSurfaceVariant" />
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.count}
        >
          {countLabel}
        </AppText>
        {profile.isDefault && <Badge label={defaultLabel} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  footer: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  count: { flexGrow: 1 },
});
