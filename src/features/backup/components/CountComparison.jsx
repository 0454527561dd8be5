import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListGroup from '../../../components/layout/ListGroup';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import AppText from '../../../components/text/AppText';
import { useFormatter } from '../../../contexts/FormatterContext';
import { SPACING } from '../../../theme/metrics';

const UNKNOWN_COUNT = '–';

/** `deviceCounts` is null when the device's data is unreadable. */
export default function CountComparison({ backupCounts, deviceCounts }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const titleStyle = useIsNarrow() ? styles.fullWidthTitle : styles.title;

  function renderRow(recordType) {
    const title = t(`backup.records.${recordType}`);
    const backupCount = formatDecimal(backupCounts[recordType]);
    const deviceCount = deviceCounts
      ? formatDecimal(deviceCounts[recordType])
      : UNKNOWN_COUNT;
    return (
      <View
        key={recordType}
        accessible
        aria-label={t('backup.restore.comparison', {
          title,
          deviceCount,
          backupCount,
        })}
        style={styles.row}
      >
        <AppText variant="bodyMedium" style={titleStyle}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.cell}>
          {deviceCount}
        </AppText>
        <AppText variant="bodyStrong" style={styles.cell}>
          {backupCount}
        </AppText>
      </View>
    );
  }

  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <View style={titleStyle} />
        <AppText variant="badge" color="onSurfaceVariant" style={styles.cell}>
          {t('backup.restore.deviceColumn')}
        </AppText>
        <AppText variant="badge" style={styles.cell}>
          {t('backup.restore.backupColumn')}
        </AppText>
      </View>
      {Object.keys(backupCounts).map(renderRow)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  title: { flex: 2 },
  fullWidthTitle: { width: '100%' },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
