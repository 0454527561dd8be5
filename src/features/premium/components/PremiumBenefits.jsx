import Building from 'lucide-react-native/icons/building-2';
import Crown from 'lucide-react-native/icons/crown';
import InfinitySign from 'lucide-react-native/icons/infinity';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import IconTile from '../../../components/layout/IconTile';
import ListRow from '../../../components/layout/ListRow';
import AppText from '../../../components/text/AppText';
import { useProposalUsageMessage } from '../../../hooks/useProposalUsageMessage';
import { SPACING } from '../../../theme/metrics';

// In points. In a shorter window the crown would push Purchase off screen.
const MIN_HEIGHT_FOR_CROWN = 760;

const BENEFIT_ICONS = {
  proposals: InfinitySign,
  profiles: Building,
  retention: Lock,
};

/** `recordType` names the free limit that opened the paywall, if any. */
export default function PremiumBenefits({ recordType }) {
  const { t } = useTranslation();
  const proposalUsageMessage = useProposalUsageMessage();
  const hasCrown = useWindowDimensions().height >= MIN_HEIGHT_FOR_CROWN;

  return (
    <View style={styles.container}>
      {hasCrown && <IconTile icon={Crown} size="xl" tone="premium" />}
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {t('premium.paywall.title')}
      </AppText>
      <AppText color="onSurfaceVariant">
        {recordType === 'profile'
          ? t('premium.usage.profileLimit')
          : proposalUsageMessage}
      </AppText>
      <View>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            accessible
            leading={<IconTile icon={icon} size="md" />}
            title={t(`premium.benefits.${benefit}.title`)}
            subtitle={t(`premium.benefits.${benefit}.subtitle`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
