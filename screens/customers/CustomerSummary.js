import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { SPACING } from '../../constants/tokens';

export default function CustomerSummary({ customer, trailingIcon }) {
  return (
    <View style={styles.summary}>
      <Avatar name={customer.name} />
      <View style={styles.lines}>
        <Text weight="semibold" direction="content" numberOfLines={1}>
          {customer.name}
        </Text>
        {[customer.organization, customer.email].filter(Boolean).map((detail) => (
          <Text
            key={detail}
            variant="secondary"
            color="secondaryText"
            direction="content"
            numberOfLines={1}
          >
            {detail}
          </Text>
        ))}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.cardGap,
  },
  lines: { flex: 1 },
});
