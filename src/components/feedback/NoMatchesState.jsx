import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import EmptyState from './EmptyState';

/** Aligned to the top, where the keyboard of the search field does not cover it. */
export default function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <ScrollView alwaysBounceVertical={false}>
      <EmptyState
        icon={SearchX}
        title={t('common.noMatches')}
        message={t('common.noMatchesHint')}
      />
    </ScrollView>
  );
}
