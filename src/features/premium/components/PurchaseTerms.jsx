import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppPressable from '../../../components/buttons/AppPressable';
import AppText from '../../../components/text/AppText';
import { ROUTES } from '../../../constants/routeNames';
import { SIZES, SPACING } from '../../../theme/metrics';
import { TYPOGRAPHY } from '../../../theme/typography';

/** The renewal terms and legal links that both stores require beside the purchase button. */
export default function PurchaseTerms({ selectedPackage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    { routeName: ROUTES.TERMS_OF_USE, label: t('premium.terms.link') },
    { routeName: ROUTES.PRIVACY_POLICY, label: t('premium.privacy.link') },
  ];

  return (
    <View style={styles.terms}>
      {selectedPackage && (
        <AppText variant="footnote" color="onSurfaceVariant" align="center">
          {t(`premium.periods.${selectedPackage.period}.renewal`, {
            price: selectedPackage.localizedPrice,
          })}
        </AppText>
      )}
      <View style={styles.links}>
        {links.map(({ routeName, label }) => (
          <AppPressable
            key={routeName}
            role="link"
            aria-label={label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.link}
          >
            <AppText
              variant="footnote"
              color="onSurfaceVariant"
              style={styles.linkText}
            >
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves the renewal line, so that the purchase button does not move when the prices load.
  terms: {
    minHeight: TYPOGRAPHY.footnote.lineHeight + SIZES.touchTarget,
    justifyContent: 'flex-end',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
  linkText: { textDecorationLine: 'underline' },
});
