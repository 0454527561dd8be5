import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../../components/feedback/Notice';
import { ROUTES } from '../../../constants/routeNames';
import { useProposalUsageMessage } from '../../../hooks/useProposalUsageMessage';
import { selectRecordCount } from '../../../store/selectors/freeLimitSelectors';
import { selectIsPremium } from '../../../store/slices/settingsSlice';

const selectHasFreeUsage = state =>
  !selectIsPremium(state) && selectRecordCount(state, 'proposal') > 0;

export default function FreeUsageNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFreeUsage = useSelector(selectHasFreeUsage);
  const usageMessage = useProposalUsageMessage();
  if (!hasFreeUsage) return null;

  return (
    <Notice
      tone="accent"
      icon={Crown}
      message={usageMessage}
      action={{
        label: t('premium.upgrade'),
        onPress: () => navigation.navigate(ROUTES.PAYWALL),
      }}
    />
  );
}
