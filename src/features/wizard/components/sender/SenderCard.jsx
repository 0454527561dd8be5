import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import Card from '../../../../components/layout/Card';
import ListRow from '../../../../components/layout/ListRow';
import LogoImage from '../../../../components/proposal/LogoImage';
import { useLabels } from '../../../../components/proposal/useLabels';
import Icon from '../../../../components/text/Icon';
import { useServices } from '../../../../contexts/ServicesContext';
import { getSenderDefaults } from '../../../../domain/proposal';
import { SPACING } from '../../../../theme/metrics';

export default function SenderCard({ profile, isSelected, onPress }) {
  const { logoStorage } = useServices();
  const labels = useLabels();
  const { name, logoUri } = profile;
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
        leading={
          <LogoImage
            uri={logoUri && logoStorage.getLogoUri(logoUri)}
            name={name}
          />
        }
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size="lg"
            color={isSelected ? 'primary' : 'fieldOutline'}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
