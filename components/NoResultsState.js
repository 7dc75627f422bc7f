import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

export default function NoResultsState({ searchQuery, message, onClear, action }) {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noResultsTitle')}
      message={message ?? t('search.noResultsMessage', { searchQuery })}
      action={action ?? (onClear && { label: t('search.reset'), onPress: onClear })}
    />
  );
}
