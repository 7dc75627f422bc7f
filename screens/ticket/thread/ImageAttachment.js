import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { RADIUS } from '../../../constants/tokens';
import { useStyles } from '../../../context/ThemeProvider';
import { getThumbnailSource } from '../../../utils/attachments';

export default function ImageAttachment({ attachment, isAlone }) {
  const { t } = useTranslation('ticket');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={t('files.open', { name: attachment.name })}
      onPress={() => navigation.navigate('ImageViewer', { attachment })}
      style={[styles.thumbnail, isAlone && styles.alone]}
    >
      <Icon name="image-outline" size={28} />
      <Image
        accessibilityLabel=""
        source={getThumbnailSource(attachment)}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    thumbnail: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      width: '45%',
      height: 104,
      overflow: 'hidden',
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.controlFill,
      borderRadius: RADIUS.control,
      backgroundColor: colors.mutedSurface,
    },
    alone: { height: 160 },
  });
