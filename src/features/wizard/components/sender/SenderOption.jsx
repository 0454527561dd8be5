import RadioIcon from '../../../../components/forms/RadioIcon';
import Card from '../../../../components/layout/Card';
import ListRow from '../../../../components/layout/ListRow';
import ProfileLogo from '../../../../components/profile/ProfileLogo';
import { useLabels } from '../../../../components/proposal/useLabels';
import { getSenderDefaults } from '../../../../domain/proposal';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { SPACING } from '../../../../theme/metrics';

export default function SenderOption({ profile, isSelected, onPress }) {
  const styles = useStyles();
  const labels = useLabels();
  const { name } = profile;
  const summary = labels.formatCurrencyAndTax(getSenderDefaults(profile));

  return (
    <Card
      aria-label={`${name}, ${summary}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <ListRow
        title={name}
        subtitle={summary}
        leading={<ProfileLogo profile={profile} />}
        trailing={<RadioIcon isSelected={isSelected} />}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A selected Card's own fill is the color of the initials' tile, and would hide it.
  card: { paddingVertical: SPACING.sm, backgroundColor: colors.surface },
}));
