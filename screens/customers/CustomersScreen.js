import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import FloatingActionButton from '../../components/FloatingActionButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useCustomers } from '../../hooks/useCustomers';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useActiveMembership } from '../../hooks/useMemberships';
import CustomerFormSheet from './CustomerFormSheet';
import CustomersEmptyState from './CustomersEmptyState';
import CustomerSummary from './CustomerSummary';

export default function CustomersScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const membership = useActiveMembership();
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const { searchText, setSearchText, searchQuery } = useDebouncedSearch();
  const { query, reloadFromTop } = useCustomers(searchQuery);

  function openCustomer(customer) {
    navigation.navigate('Customer', { customerId: customer.id });
  }

  return (
    <Screen
      variant="large"
      title={t('title')}
      subtitle={membership?.workspaceName}
      headerContent={
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryList
        key={searchQuery}
        testID="customer-list"
        query={query}
        onRefresh={reloadFromTop}
        renderItem={({ item }) => (
          <Card onPress={() => openCustomer(item)} style={styles.card}>
            <CustomerSummary customer={item} trailingIcon="chevron-forward" />
          </Card>
        )}
        emptyState={
          <CustomersEmptyState searchQuery={searchQuery} onAdd={() => setIsAdding(true)} />
        }
        offlineMessageKey="customers:cachedAt"
        hasFloatingButton
      />
      <FloatingActionButton
        label={t('add')}
        isDisabled={isOffline}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <CustomerFormSheet
          searchQuery={searchQuery}
          onSaved={openCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
