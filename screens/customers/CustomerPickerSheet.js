import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BottomSheet from '../../components/BottomSheet';
import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../constants/tokens';
import { useCustomers } from '../../hooks/useCustomers';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import CustomerFormSheet from './CustomerFormSheet';
import CustomersEmptyState from './CustomersEmptyState';
import CustomerSummary from './CustomerSummary';

/** Open while mounted. Calls `onSelect` with an existing customer, or with one that the user adds. */
export default function CustomerPickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation('customers');
  const [formProps, setFormProps] = useState(null);

  return (
    <>
      <BottomSheet isOpen isTall isScrollable={false} title={t('choose')} onClose={onClose}>
        <CustomerSearch
          onSelect={onSelect}
          onAdd={(searchQuery) => setFormProps({ searchQuery })}
        />
      </BottomSheet>
      {formProps && (
        <CustomerFormSheet {...formProps} onSaved={onSelect} onClose={() => setFormProps(null)} />
      )}
    </>
  );
}

function CustomerSearch({ onSelect, onAdd }) {
  const { t } = useTranslation('customers');
  const { searchText, setSearchText, searchQuery } = useDebouncedSearch();
  const { query } = useCustomers(searchQuery);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          variant="surface"
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Row
          leading={<IconTile icon="person-add-outline" size={40} />}
          title={t('add')}
          titleWeight="semibold"
          onPress={() => onAdd(searchText.trim())}
        />
        <Divider />
      </View>
      <QueryList
        key={searchQuery}
        query={query}
        renderItem={({ item }) => (
          <Touchable onPress={() => onSelect(item)}>
            <CustomerSummary customer={item} />
          </Touchable>
        )}
        ItemSeparatorComponent={Divider}
        emptyState={<CustomersEmptyState searchQuery={searchQuery} />}
        offlineMessageKey="customers:cachedAt"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.screen },
  list: { gap: 0, paddingTop: 0 },
});
