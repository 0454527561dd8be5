import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { SPACING } from '../../theme/metrics';
import IconButton from '../buttons/IconButton';
import Notice from '../feedback/Notice';
import Card from '../layout/Card';
import IconTile from '../layout/IconTile';
import ListRow from '../layout/ListRow';
import LogoImage from '../proposal/LogoImage';
import { useLogoField } from './useLogoField';

export default function LogoField({ control }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const companyName = useWatch({ control, name: 'name' });
  const { previewUri, pickStatus, pickLogo, removeLogo } =
    useLogoField(control);
  const hasLogo = Boolean(previewUri);
  const pickLabel = hasLogo
    ? t('profiles.logo.replace')
    : t('profiles.logo.add');

  return (
    <>
      <Card style={styles.card}>
        <ListRow
          aria-label={pickLabel}
          title={pickLabel}
          subtitle={t('profiles.logo.hint')}
          leading={
            hasLogo ? (
              <LogoImage uri={previewUri} name={companyName} size="xl" />
            ) : (
              <IconTile icon={ImagePlus} size="xl" />
            )
          }
          trailing={null}
          isDisabled={pickStatus === 'pending'}
          onPress={pickLogo}
          style={styles.row}
        />
        {hasLogo && (
          <IconButton
            icon={X}
            label={t('profiles.logo.remove')}
            onPress={removeLogo}
          />
        )}
      </Card>
      {pickStatus === 'denied' && (
        <Notice
          tone="warning"
          message={t('profiles.logo.denied')}
          action={{
            label: t('profiles.logo.openSettings'),
            onPress: () => linking.openSettings(),
          }}
        />
      )}
      {pickStatus === 'failed' && (
        <Notice tone="error" message={t('profiles.logo.unreadable')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  row: { flex: 1 },
});
