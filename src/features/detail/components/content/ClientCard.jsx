import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../../components/text/AppText';
import { CLIENT_FIELDS } from '../../../../domain/proposal';
import DetailCard from './DetailCard';

export default function ClientCard({ proposal }) {
  const { t } = useTranslation();
  const filledFields = CLIENT_FIELDS.filter(field => proposal[field]?.trim());
  if (filledFields.length === 0) return null;
  return (
    <DetailCard icon={UserRound} title={t('document.preparedFor')}>
      {filledFields.map(field => (
        <View key={field}>
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`proposal.fields.${field}`)}
          </AppText>
          <AppText selectable>{proposal[field].trim()}</AppText>
        </View>
      ))}
    </DetailCard>
  );
}
