import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import SummaryCard from '../../../components/layout/SummaryCard';
import AppText from '../../../components/text/AppText';
import { SPACING } from '../../../theme/metrics';

/** `sections` are `{ heading, body }` entries. */
export default function LegalDocument({ title, summary, sections }) {
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <ScrollBody>
        <SummaryCard>
          <AppText variant="heading" color="onSummary">
            {summary}
          </AppText>
        </SummaryCard>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="bodyStrong">
              {heading}
            </AppText>
            <AppText color="onSurfaceVariant">{body}</AppText>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, padding: SPACING.xs },
});
