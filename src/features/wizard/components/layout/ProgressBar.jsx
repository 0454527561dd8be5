import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppPressable from '../../../../components/buttons/AppPressable';
import { useAnnouncement } from '../../../../components/feedback/useAnnouncement';
import { useIsNarrow } from '../../../../components/layout/useIsNarrow';
import AppText from '../../../../components/text/AppText';
import { WIZARD_STEPS } from '../../../../domain/proposal';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../../theme/metrics';

const STEPS = [
  { step: WIZARD_STEPS.SENDER, nameKey: 'wizard.steps.sender' },
  { step: WIZARD_STEPS.CLIENT, nameKey: 'wizard.steps.client' },
  { step: WIZARD_STEPS.SCOPE, nameKey: 'wizard.steps.scope' },
  { step: WIZARD_STEPS.ITEMS, nameKey: 'wizard.steps.items' },
  { step: WIZARD_STEPS.TERMS, nameKey: 'wizard.steps.terms' },
];

/** Steps up to `lastEnabledStep` can be pressed. At large text sizes they show numbers for names. */
export default function ProgressBar({
  currentStep,
  lastEnabledStep,
  onSelect,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const getStepLabel = ({ step, nameKey }) =>
    t('wizard.stepLabel', { step, stepCount: STEPS.length, name: t(nameKey) });
  useAnnouncement(getStepLabel(STEPS[currentStep - 1]));

  return (
    <View role="tablist" style={styles.steps}>
      {STEPS.map(({ step, nameKey }) => {
        const isCurrent = step === currentStep;
        return (
          <AppPressable
            key={step}
            role="tab"
            aria-label={getStepLabel({ step, nameKey })}
            aria-selected={isCurrent}
            // `isDisabled` would dim the names, which also show what comes next.
            disabled={step > lastEnabledStep}
            onPress={isCurrent ? undefined : () => onSelect(step)}
            style={styles.step}
          >
            <View
              style={[
                styles.bar,
                step < currentStep && styles.completedBar,
                isCurrent && styles.currentBar,
              ]}
            />
            <AppText
              variant={isCurrent ? 'badge' : 'footnote'}
              color={isCurrent ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isNarrow ? step : t(nameKey)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  step: { flex: 1, gap: SPACING.xs + SPACING.xxs, paddingTop: SPACING.xs },
  bar: {
    height: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  completedBar: { backgroundColor: colors.accent },
  currentBar: { backgroundColor: colors.onSurface },
}));
