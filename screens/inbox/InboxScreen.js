import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FloatingActionButton from '../../components/FloatingActionButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import SkeletonCard from '../../components/SkeletonCard';
import { INBOX_FILTERS } from '../../constants/tickets';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useInboxTickets } from '../../hooks/useInboxTickets';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useActiveMembership } from '../../hooks/useMemberships';
import NotificationBell from '../notifications/NotificationBell';
import PushInvitation from '../notifications/PushInvitation';
import { useShouldInviteToPush } from '../notifications/useShouldInviteToPush';
import InboxEmptyState from './InboxEmptyState';
import InboxRow from './InboxRow';
import { useListScroll } from './useListScroll';

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation('inbox');
  const membership = useActiveMembership();
  const isOffline = useIsOffline();
  const shouldInviteToPush = useShouldInviteToPush();
  const [filter, setFilter] = useState('mine');
  const { searchText, setSearchText, searchQuery } = useDebouncedSearch();
  const listKey = `${filter}:${searchQuery}`;
  const { isScrolled, scrollProps } = useListScroll(listKey);
  const { query, reloadFromTop, counts } = useInboxTickets({
    filter,
    searchQuery,
    isOrderFrozen: isScrolled,
  });
  const filterOptions = INBOX_FILTERS.map((value) => ({
    value,
    label: t(`filter.${value}`),
    count: counts?.[value],
  }));

  return (
    <Screen
      variant="large"
      title={t('title')}
      subtitle={membership?.workspaceName}
      actions={<NotificationBell />}
      headerContent={
        <>
          <SearchField
            placeholder={t('searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            label={t('filtersLabel')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <QueryList
        key={listKey}
        testID="inbox-list"
        query={query}
        onRefresh={reloadFromTop}
        header={shouldInviteToPush ? <PushInvitation /> : null}
        renderItem={filter === 'all' ? renderRowWithAssignee : renderRow}
        skeleton={<SkeletonCard hasChips />}
        emptyState={
          <InboxEmptyState
            filter={filter}
            searchQuery={searchQuery}
            onFilterChange={setFilter}
            onClearSearch={() => setSearchText('')}
          />
        }
        offlineMessageKey="inbox:cachedAt"
        hasFloatingButton
        {...scrollProps}
      />
      <FloatingActionButton
        label={t('newTicket.title')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('NewTicket')}
      />
    </Screen>
  );
}

function renderRow({ item }) {
  return <InboxRow ticket={item} />;
}

function renderRowWithAssignee({ item }) {
  return <InboxRow ticket={item} hasAssigneeAvatar />;
}
