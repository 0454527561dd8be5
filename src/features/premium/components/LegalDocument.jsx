import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import SummaryCard from '../../../components/layout/SummaryCard';
import AppText from '../../../components/text/AppText';
import { SPACING } from '../../../theme/metrics';

/** Each of `sectionKeys` is a translation key with a `heading` and a `body` under it. */
export default function LegalDocument({ title, summary, sectionKeys }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <ScrollBody>
        <SummaryCard>
          <AppText variant="heading" color="onSummary">
            {summary}
          </AppText>
        </SummaryCard>
        {sectionKeys.map(sectionKey => (
          <View key={sectionKey} style={styles.section}>
            <AppText role="heading" variant="bodyStrong">
              {t(`${sectionKey}.heading`)}
            </AppText>
            <AppText color="onSurfaceVariant">
              {t(`${sectionKey}.body`)}
            </AppText>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, padding: SPACING.xs },
});
