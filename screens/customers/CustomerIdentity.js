import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Text from '../../components/Text';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../constants/tokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

const MAX_LARGE_NAME_LENGTH = 26;

export default function CustomerIdentity({ customer }) {
  const isCompact = useIsShortWindow() || customer.name.length > MAX_LARGE_NAME_LENGTH;

  return (
    <View style={styles.identity}>
      <Avatar name={customer.name} size={isCompact ? 44 : 64} />
      <View style={styles.names}>
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          color="onHeader"
          direction="content"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {customer.name}
        </Text>
        {Boolean(customer.organization) && (
          <Text
            color="onHeaderSecondary"
            direction="content"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {customer.organization}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cardPadding,
    paddingBottom: SPACING.xs,
  },
  names: { flex: 1 },
});
