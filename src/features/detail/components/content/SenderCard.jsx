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
        {Boolean(logoUri) && <ProfileLogo profile={sender} size="md" />}
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
      </View>
      {Boolean(contactText) && (
        <AppText selectable color="onSurfaceVariant">
          {contactText}
        </AppText>
      )}
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
