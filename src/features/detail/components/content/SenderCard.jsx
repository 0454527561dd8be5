import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProfileLogo from '../../../../components/profile/ProfileLogo';
import AppText from '../../../../components/text/AppText';
import { SPACING } from '../../../../theme/metrics';
import DetailCard from './DetailCard';

export default function SenderCard({ sender }) {
  const { t } = useTranslation();
  const { name, logoUri, addressLines, email, phone, website, taxId } = sender;
  const contactText = [
    ...addressLines,
    email,
    phone,
    website,
    taxId && `${t('document.taxId')} ${taxId}`,
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <DetailCard icon={Building} title={t('document.preparedBy')}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{name}</AppText>
          {Boolean(contactText) && (
            <AppText variant="caption" color="onSurfaceVariant">
              {contactText}
            </AppText>
          )}
        </View>
        {Boolean(logoUri) && <ProfileLogo profile={sender} />}
      </View>
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
