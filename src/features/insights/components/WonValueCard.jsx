import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import AmountText from '../../../components/text/AmountText';
import AppText from '../../../components/text/AppText';
import { useFormatter } from '../../../contexts/FormatterContext';
import { SPACING } from '../../../theme/metrics';
import ChartLegend from './ChartLegend';
import MonthlyChart from './MonthlyChart';
import MonthlyTable from './MonthlyTable';

export default function WonValueCard({ insights }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [isTable, setIsTable] = useState(false);
  const { wonAmount, months, currency } = insights;
  const MonthlyFigures = isTable ? MonthlyTable : MonthlyChart;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color="onSurfaceVariant">
          {t('insights.won')}
        </AppText>
        {!isTable && <ChartLegend />}
      </View>
      <AmountText variant="largeTitle" style={styles.amount}>
        {formatMoney(wonAmount, currency)}
      </AmountText>
      <MonthlyFigures months={months} currency={currency} />
      <Button
        variant="text"
        label={
          isTable
            ? t('insights.chart.showChart')
            : t('insights.chart.showTable')
        }
        onPress={() => setIsTable(!isTable)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  amount: { marginTop: SPACING.xxs, marginBottom: SPACING.md },
});
