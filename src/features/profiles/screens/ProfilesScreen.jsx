import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/Button';
import FloatingButton from '../../../components/buttons/FloatingButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import Footnote from '../../../components/text/Footnote';
import { ROUTES } from '../../../constants/routeNames';
import { useFreeLimit } from '../../../hooks/useFreeLimit';
import { selectProfiles } from '../../../store/slices/profilesSlice';
import ProfileCard from '../components/ProfileCard';

export default function ProfilesScreen({ navigation }) {
  const { t } = useTranslation();
  const profiles = useSelector(selectProfiles);
  const runWithinLimit = useFreeLimit('profile');
  const addButtonProps = {
    icon: Plus,
    label: t('profiles.list.add'),
    onPress: () =>
      runWithinLimit(() => navigation.navigate(ROUTES.PROFILE_EDIT)),
  };

  return (
    <Screen title={t('profiles.list.title')} onBack={navigation.goBack}>
      {profiles.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon={Building}
            title={t('profiles.list.emptyTitle')}
            message={t('profiles.list.explanation')}
          >
            <Button {...addButtonProps} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <>
          <ScrollBody hasFloatingButton>
            {profiles.map(profile => (
              <ProfileCard
                key={profile.id}
                profile={profile}
                onPress={() =>
                  navigation.navigate(ROUTES.PROFILE_EDIT, {
                    profileId: profile.id,
                  })
                }
              />
            ))}
            <Footnote>{t('profiles.list.explanation')}</Footnote>
          </ScrollBody>
          <FloatingButton {...addButtonProps} />
        </>
      )}
    </Screen>
  );
}
