import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import SectionLabel from '../../components/SectionLabel';
import { useVisitors } from '../../hooks/useChats';
import VisitorCard from './VisitorCard';

function renderVisitor({ item }) {
  return <VisitorCard visitor={item} />;
}

export default function VisitorList() {
  const { t } = useTranslation('chats');
  const { query, reloadFromTop } = useVisitors();
  const hasVisitors = query.data?.pages.some((page) => page.items.length > 0);

  return (
    <QueryList
      query={query}
      onRefresh={reloadFromTop}
      renderItem={renderVisitor}
      header={hasVisitors ? <SectionLabel>{t('visitors.title')}</SectionLabel> : undefined}
      emptyState={
        <EmptyState
          icon="globe-outline"
          title={t('visitors.emptyTitle')}
          message={t('visitors.emptyMessage')}
        />
      }
    />
  );
}
