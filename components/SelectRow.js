import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import ErrorNotice from './ErrorNotice';
import OptionSheet from './OptionSheet';
import Row from './Row';
import Skeleton from './Skeleton';
import SkeletonList from './SkeletonList';
import Text from './Text';

/** A row that shows the selected option and opens an OptionSheet. `query` is the source of `options`. */
export default function SelectRow({ label, hint, query, options, value, onChange, isDisabled }) {
  const { t } = useTranslation('common');
  const isNarrowWindow = useIsNarrowWindow();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Row
        title={label}
        titleWeight="regular"
        subtitle={hint}
        aria-label={selectedOption && t('labelledValue', { label, value: selectedOption.label })}
        onPress={isDisabled ? undefined : () => setIsOpen(true)}
        trailing={
          <View style={styles.selection}>
            {!selectedOption && query.isPending && <Skeleton width={96} />}
            {!isNarrowWindow && selectedOption?.leading}
            <Text
              weight="semibold"
              direction="content"
              numberOfLines={2}
              style={styles.selectionLabel}
            >
              {selectedOption?.label}
            </Text>
          </View>
        }
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      >
        {query.isPending && (
          <SkeletonList count={3}>
            <Skeleton height={36} />
          </SkeletonList>
        )}
        {query.isLoadingError && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      </OptionSheet>
    </>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '54%' },
  selectionLabel: { flexShrink: 1 },
});
