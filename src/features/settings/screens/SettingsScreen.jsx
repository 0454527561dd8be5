import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../../components/layout/ListGroup';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import AppText from '../../../components/text/AppText';
import { ROUTES } from '../../../constants/routeNames';
import { useServices } from '../../../contexts/ServicesContext';
import DataGroup from '../components/DataGroup';
import DisplayGroup from '../components/DisplayGroup';
import NavigationRow from '../components/NavigationRow';
import NumberingGroup from '../components/NumberingGroup';
import PlanCard from '../components/PlanCard';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollBody>
        <PlanCard />
        <NumberingGroup />
        <DisplayGroup />
        <ListGroup title={t('settings.library.title')}>
          <NavigationRow
            routeName={ROUTES.SAVED_CLIENTS}
            icon={Users}
            title={t('settings.library.clients')}
          />
          <NavigationRow
            routeName={ROUTES.SAVED_LINE_ITEMS}
            icon={List}
            title={t('settings.library.items')}
          />
          <NavigationRow
            routeName={ROUTES.TEMPLATES}
            icon={LayoutTemplate}
            title={t('settings.library.templates')}
          />
        </ListGroup>
        <DataGroup />
        <ListGroup title={t('settings.about')}>
          <NavigationRow
            routeName={ROUTES.TERMS_OF_USE}
            icon={ScrollText}
            title={t('premium.terms.title')}
          />
          <NavigationRow
            routeName={ROUTES.PRIVACY_POLICY}
            icon={Lock}
            title={t('premium.privacy.title')}
          />
        </ListGroup>
        <AppText variant="footnote" color="onSurfaceVariant" align="center">
          {t('settings.version', { appVersion })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
