import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppPressable from '../../../components/buttons/AppPressable';
import AppText from '../../../components/text/AppText';
import { ROUTES } from '../../../constants/routeNames';
import { SPACING } from '../../../theme/metrics';

/** The renewal terms and legal links that both stores require beside the purchase button. */
export default function PurchaseTerms({ selectedPackage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    { routeName: ROUTES.TERMS_OF_USE, label: t('premium.terms.link') },
    { routeName: ROUTES.PRIVACY_POLICY, label: t('premium.privacy.link') },
  ];

  return (
    <View>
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
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
  linkText: { textDecorationLine: 'underline' },
});
