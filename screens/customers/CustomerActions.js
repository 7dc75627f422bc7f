import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import { SPACING } from '../../constants/tokens';
import { useIsOffline } from '../../hooks/useIsOffline';

export default function CustomerActions({ customerId }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <View style={styles.actions}>
      <Button
        variant="accent"
        icon="add"
        label={t('inbox:newTicket.title')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('NewTicket', { customerId })}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('bookMeeting')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('BookMeeting', { customerId })}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  action: { flexGrow: 1, maxWidth: '100%' },
});
