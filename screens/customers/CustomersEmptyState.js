import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import NoResultsState from '../../components/NoResultsState';

export default function CustomersEmptyState({ searchQuery, onAdd }) {
  const { t } = useTranslation('customers');
  const action = onAdd && { label: t('empty.add'), onPress: onAdd };

  if (searchQuery !== '') {
    return <NoResultsState searchQuery={searchQuery} action={action} />;
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={action}
    />
  );
}
