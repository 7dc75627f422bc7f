import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** A settings or detail row. With `onPress` the whole row is a button, so `trailing` must not be pressable. */
export default function Row({
  title,
  subtitle,
  overline,
  icon,
  isDestructive = false,
  tone = isDestructive ? 'red' : 'teal',
  titleWeight = isDestructive || subtitle ? 'semibold' : 'regular',
  titleDirection,
  subtitleDirection,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !isDestructive,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          {Boolean(overline) && (
            <Text variant="secondary" color="secondaryText">
              {overline}
            </Text>
          )}
          <Text
            weight={titleWeight}
            color={isDestructive ? 'danger' : 'text'}
            direction={titleDirection}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="secondaryText" direction={subtitleDirection}>
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text color="secondaryText" direction="content" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: SPACING.sm,
  },
  // A value that does not fit beside the title wraps under it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%', fontSize: 14 },
});
