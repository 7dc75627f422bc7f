import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/tokens';

export default function BookingCustomer({ customer, isMuted }) {
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
      style={styles.customer}
    >
      <Avatar name={customer.name} tone={isMuted ? 'neutral' : undefined} />
      <View style={styles.lines}>
        <Text
          weight="semibold"
          color={isMuted ? 'secondaryText' : 'text'}
          direction="content"
          numberOfLines={1}
        >
          {customer.name}
        </Text>
        <Text variant="secondary" color="secondaryText" direction="content" numberOfLines={1}>
          {customer.organization ?? customer.email}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  customer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cardGap,
    minHeight: MIN_TOUCH_SIZE,
  },
  lines: { flex: 1 },
});
