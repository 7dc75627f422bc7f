import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../context/ThemeProvider';
import { useRefusalText } from '../useRefusalText';

/** A file of a customer's email that broke the attachment rules. */
export default function RefusedFile({ file }) {
  const styles = useStyles(createStyles);
  const getRefusalText = useRefusalText();
  const { title, message } = getRefusalText(file);

  return (
    <View style={styles.file}>
      <Icon name="ban-outline" size={18} color="warning" />
      <View style={styles.texts}>
        <Text variant="secondary" weight="semibold">
          {title}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {message}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    file: {
      flexDirection: 'row',
      gap: SPACING.sm,
      padding: SPACING.cardGap,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.control,
    },
    texts: { flexShrink: 1 },
  });
