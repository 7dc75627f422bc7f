import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../components/FieldError';
import FieldLabel from '../../components/FieldLabel';
import Icon from '../../components/Icon';
import InputFrame from '../../components/InputFrame';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../constants/tokens';
import CustomerPickerSheet from './CustomerPickerSheet';
import CustomerSummary from './CustomerSummary';

export default function CustomerField({ label, customer, onChange, error, isDisabled }) {
  const { t } = useTranslation('customers');
  const [isPicking, setIsPicking] = useState(false);

  function selectCustomer(selectedCustomer) {
    setIsPicking(false);
    onChange(selectedCustomer);
  }

  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        aria-label={t('common:labelledValue', { label, value: customer?.name ?? t('choose') })}
        isDisabled={isDisabled}
        onPress={() => setIsPicking(true)}
      >
        <InputFrame isInvalid={Boolean(error)}>
          {customer ? (
            <CustomerSummary customer={customer} />
          ) : (
            <>
              <Icon name="person-outline" />
              <Text color="secondaryText" style={styles.placeholder}>
                {t('choose')}
              </Text>
            </>
          )}
          <Icon name="chevron-down" size={18} />
        </InputFrame>
      </Touchable>
      <FieldError message={error} />
      {isPicking && (
        <CustomerPickerSheet onSelect={selectCustomer} onClose={() => setIsPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  placeholder: { flex: 1 },
});
