import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useStyles, useTheme } from '../../../context/ThemeProvider';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGuardedPress } from '../../../hooks/useGuardedPress';
import { useOpenAttachment } from '../../../hooks/useOpenAttachment';
import FileIcon from '../FileIcon';

export default function DocumentAttachment({ attachment }) {
  const { t } = useTranslation('ticket');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatFileSize } = useFormatters();
  const { mutate: openAttachment, isPending } = useOpenAttachment(attachment);
  const handlePress = useGuardedPress(openAttachment, isPending);

  return (
    <Touchable
      aria-label={t('files.open', { name: attachment.name })}
      aria-busy={isPending}
      onPress={handlePress}
      style={styles.document}
    >
      <FileIcon file={attachment} />
      <View style={styles.texts}>
        <Text weight="semibold" direction="content" numberOfLines={1} ellipsizeMode="middle">
          {attachment.name}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {formatFileSize(attachment.sizeBytes)}
        </Text>
      </View>
      {isPending && <ActivityIndicator aria-hidden color={colors.link} />}
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    document: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.cardGap,
      width: '100%',
      padding: SPACING.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colors.mutedSurface,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
  });
