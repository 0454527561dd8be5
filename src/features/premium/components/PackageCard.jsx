import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RadioIcon from '../../../components/forms/RadioIcon';
import Card from '../../../components/layout/Card';
import AmountText from '../../../components/text/AmountText';
import AppText from '../../../components/text/AppText';
import { SPACING } from '../../../theme/metrics';

export default function PackageCard({
  storePackage: { period, localizedPrice },
  isSelected,
  ...cardProps
}) {
  const { t } = useTranslation();
  const title = t(`premium.periods.${period}.title`);
  const interval = t(`premium.periods.${period}.interval`);

  return (
    <Card
      aria-label={`${title}, ${localizedPrice} ${interval}`}
      isSelected={isSelected}
      style={styles.card}
      {...cardProps}
    >
      <RadioIcon isSelected={isSelected} />
      <AppText variant="heading">{title}</AppText>
      <View style={styles.price}>
        <AmountText variant="heading">{localizedPrice}</AmountText>
        <AppText variant="caption" color="onSurfaceVariant">
          {interval}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  price: { flexGrow: 1, alignItems: 'flex-end' },
});
