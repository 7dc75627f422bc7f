import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '../utils/search';
import BottomSheet from './BottomSheet';
import NoResultsState from './NoResultsState';
import OptionRow from './OptionRow';
import RowGroup from './RowGroup';
import SearchField from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/** A single choice from `options`. Choosing one closes the sheet. */
export default function OptionSheet({
  options,
  value,
  onSelect,
  onClose,
  children,
  ...sheetProps
}) {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectValue(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet isTall={isSearchable} onClose={onClose} {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        isSearchable={isSearchable}
        onSelect={selectValue}
      />
      {children}
    </BottomSheet>
  );
}

function OptionList({ options, value, isSearchable, onSelect }) {
  const { t } = useTranslation('common');
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter((option) => matchesSearch(option.label, searchText));

  return (
    <>
      {isSearchable && (
        <SearchField
          variant="surface"
          placeholder={t('search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {searchText !== '' && matchingOptions.length === 0 && (
        <NoResultsState searchQuery={searchText} />
      )}
      <RowGroup isPlain role="radiogroup">
        {matchingOptions.map(({ value: optionValue, label, ...rowProps }) => (
          <OptionRow
            key={String(optionValue)}
            title={label}
            isSelected={optionValue === value}
            onPress={() => onSelect(optionValue)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </>
  );
}
