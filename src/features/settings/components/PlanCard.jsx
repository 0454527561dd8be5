import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/Button';
import SummaryCard from '../../../components/layout/SummaryCard';
import { ROUTES } from '../../../constants/routeNames';
import { selectIsPremium } from '../../../store/slices/settingsSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';
import PlanHeader from './PlanHeader';
import UsageMeter from './UsageMeter';

export default function PlanCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isPremium = useSelector(selectIsPremium);

  return (
    <SummaryCard style={styles.card}>
      <PlanHeader isPremium={isPremium} />
      {!isPremium && (
        <>
          <UsageMeter
            recordType="proposal"
            label={t('settings.plan.proposals')}
          />
          <UsageMeter recordType="profile" label={t('profiles.list.title')} />
          <Button
            isCompact
            color="onAccent"
            label={t('premium.upgrade')}
            onPress={() => navigation.navigate(ROUTES.PAYWALL)}
            style={styles.upgradeButton}
          />
        </>
      )}
    </SummaryCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.md },
  upgradeButton: { marginTop: SPACING.xs, backgroundColor: colors.accent },
}));
