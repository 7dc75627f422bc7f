import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import NoResultsState from '../../components/NoResultsState';

export default function InboxEmptyState({ filter, searchQuery, onFilterChange, onClearSearch }) {
  const { t } = useTranslation('inbox');

  if (searchQuery !== '' && filter === 'all') {
    return <NoResultsState searchQuery={searchQuery} onClear={onClearSearch} />;
  }
  if (searchQuery !== '') {
    return (
      <NoResultsState
        message={t('empty.noMatchInFilter', { searchQuery, filter: t(`filter.${filter}`) })}
        action={{ label: t('empty.searchAll'), onPress: () => onFilterChange('all') }}
      />
    );
  }

  const actionByFilter = {
    mine: { label: t('empty.seeUnassigned'), onPress: () => onFilterChange('unassigned') },
    unassigned: { label: t('empty.seeAll'), onPress: () => onFilterChange('all') },
  };
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('empty.title')}
      message={t(`empty.message.${filter}`)}
      action={actionByFilter[filter]}
    />
  );
}
