import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useFormatters } from '../hooks/useFormatters';
import { useNow } from '../hooks/useNow';
import { useTimeZoneLabel } from '../hooks/useTimeZoneLabel';
import { DEFAULT_LANGUAGE_CODE } from '../i18n/languages';
import { matchesSearch } from '../utils/search';
import { formatTimeZoneOffset, getTimeZoneCity, listTimeZones } from '../utils/timeZones';
import Divider from './Divider';
import NoResultsState from './NoResultsState';
import OptionRow from './OptionRow';
import SearchField from './SearchField';

export default function TimeZoneList({ value, deviceTimeZone, onSelect }) {
  const { t, i18n } = useTranslation('notifications');
  const { formatCountry, formatTime } = useFormatters();
  const now = useNow();
  const [searchText, setSearchText] = useState('');

  const options = useMemo(
    () =>
      listTimeZones(value, i18n.language).map(({ name, city, countryCodes }) => {
        const offset = formatTimeZoneOffset(name, now);
        const keywords = [
          name,
          city,
          getTimeZoneCity(name, DEFAULT_LANGUAGE_CODE),
          offset,
          offset.replace('GMT', 'UTC'),
          ...countryCodes.map(formatCountry),
        ];
        return { name, city, offset, keywords: keywords.join(' ') };
      }),
    [value, i18n.language, now, formatCountry],
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          variant="surface"
          placeholder={t('timeZone.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {deviceTimeZone && searchText === '' && (
          <DeviceOption
            name={deviceTimeZone}
            isSelected={value === null}
            onPress={() => onSelect(null)}
          />
        )}
      </View>
      <FlatList
        data={options.filter(({ keywords }) => matchesSearch(keywords, searchText))}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, city, offset } }) => (
          <OptionRow
            title={city}
            subtitle={offset}
            subtitleDirection="ltr"
            value={formatTime(now, name)}
            isSelected={name === value}
            onPress={() => onSelect(name)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoResultsState searchQuery={searchText} />}
        initialNumToRender={14}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

function DeviceOption({ name, ...rowProps }) {
  const { t } = useTranslation('notifications');

  return (
    <>
      <OptionRow
        icon="phone-portrait-outline"
        title={t('timeZone.followDevice')}
        titleWeight="semibold"
        subtitle={useTimeZoneLabel(name)}
        {...rowProps}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.screen },
  list: { flexGrow: 1, padding: SPACING.screen, paddingTop: 0 },
});
