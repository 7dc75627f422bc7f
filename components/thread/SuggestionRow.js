import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import Text from '../Text';
import Touchable from '../Touchable';

export const SUGGESTION_ROW_HEIGHT = 56;

export default function SuggestionRow({
  leading,
  title,
  titleDirection = 'content',
  preview,
  trailing,
  onPress,
}) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text weight="semibold" direction={titleDirection} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="secondaryText" direction="content" numberOfLines={1}>
          {preview}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SUGGESTION_ROW_HEIGHT,
  },
  texts: { flex: 1 },
});
