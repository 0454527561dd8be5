import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from '../text/AppText';
import FieldError from './FieldError';

/** The label above a control, and its hint or error below. */
export default function Field({
  label,
  isOptional,
  labelAccessory,
  hint,
  errorMessage,
  children,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('common.optional')}
            </AppText>
          )}
        </View>
        {labelAccessory}
      </View>
      {children}
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + SPACING.xxs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  label: { maxWidth: '100%' },
});
