import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesProvider';
import { useStyles } from '../../../context/ThemeProvider';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUploadStore } from '../../../store/uploadStore';
import { isImage } from '../../../utils/attachments';
import FileIcon from '../FileIcon';
import UploadProgress from './UploadProgress';

export default function DraftFile({ file, onRemove, onRetry }) {
  const { t } = useTranslation('ticket');
  const { files } = useServices();
  const styles = useStyles(createStyles);
  const { formatFileSize } = useFormatters();
  const progress = useUploadStore(({ uploads }) => uploads[file.id]?.progress);
  const isUploading = progress !== undefined;
  const isFailed = !isUploading && !file.attachmentId;
  const { name } = file;

  function renderStatus() {
    if (isUploading) {
      return <UploadProgress label={t('files.uploading', { name })} progress={progress} />;
    }
    if (isFailed) {
      return (
        <View style={styles.retry}>
          <Icon name="refresh" size={13} color="danger" />
          <Text variant="chip" color="danger">
            {t('common:actions.retry')}
          </Text>
        </View>
      );
    }
    return (
      <Text variant="chip" weight="regular" color="secondaryText">
        {formatFileSize(file.sizeBytes)}
      </Text>
    );
  }

  const summary = (
    <>
      {isImage(file) ? (
        <Image
          accessibilityLabel=""
          source={files.getDraftFileUri(file.id)}
          style={styles.thumbnail}
        />
      ) : (
        <FileIcon file={file} />
      )}
      <View style={styles.texts}>
        <Text
          variant="secondary"
          weight="semibold"
          direction="content"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {name}
        </Text>
        {renderStatus()}
      </View>
    </>
  );

  return (
    <View testID="draft-file" style={[styles.file, isFailed && styles.failed]}>
      {isFailed ? (
        <Touchable
          aria-label={t('files.retryUpload', { name })}
          onPress={onRetry}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <IconButton
        icon="close"
        iconSize={18}
        label={t('common:actions.removeItem', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    file: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.controlFill,
    },
    failed: { backgroundColor: tones.red.background },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: 52,
      paddingStart: SPACING.sm,
    },
    thumbnail: {
      width: 40,
      height: 40,
      marginStart: -2,
      borderRadius: RADIUS.chip,
      backgroundColor: colors.border,
    },
    texts: { minWidth: 64, maxWidth: 124 },
    retry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  });
