import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import EmptyState from '../../../components/feedback/EmptyState';

/** `filter` is the result of `useHistoryFilter`. */
export default function NoResults({ filter }) {
  const { t } = useTranslation();
  const matchCount = filter.getMatches(null).length;
  if (matchCount === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatches')}
        message={t('history.noResults.message')}
      >
        <Button
          variant="secondary"
          label={t('history.noResults.clear')}
          onPress={() => filter.setQuery('')}
        />
      </EmptyState>
    );
  }

  const hasQuery = filter.query.trim() !== '';
  return (
    <EmptyState
      icon={hasQuery ? SearchX : Inbox}
      title={
        hasQuery
          ? t('common.noMatches')
          : t(`history.noneWithStatus.${filter.status}`)
      }
      message={
        hasQuery && t('history.noResults.otherStatuses', { count: matchCount })
      }
    >
      <Button
        variant="secondary"
        label={t('history.noResults.showAll')}
        onPress={() => filter.setStatus(null)}
      />
    </EmptyState>
  );
}
