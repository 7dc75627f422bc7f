import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import TitleBar from '../../components/TitleBar';
import { DARK_THEME } from '../../constants/themes';
import { SPACING } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { useRenewAttachment } from '../../hooks/useRenewAttachment';
import { getImageSource } from '../../utils/attachments';

const MAX_ZOOM_SCALE = 4;

export default function ImageViewerScreen({ route }) {
  const { attachment } = route.params;
  const { t } = useTranslation('ticket');
  const { formatFileSize } = useFormatters();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const openAttachment = useOpenAttachment(attachment);
  const renewal = useRenewAttachment(attachment);
  const [image, setImage] = useState({ status: 'loading' });
  const imageSize = fitContainer(image.aspectRatio ?? 1, { width, height });

  function reloadImage() {
    renewal.mutate(undefined, { onSettled: () => setImage({ status: 'loading' }) });
  }

  return (
    <View style={styles.screen}>
      {image.status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={DARK_THEME.colors.text}
          style={StyleSheet.absoluteFill}
        />
      )}
      {image.status === 'failed' ? (
        <Notice
          isInline
          variant="error"
          message={t('files.imageFailed')}
          action={{
            label: t('common:actions.retry'),
            onPress: reloadImage,
          }}
          style={styles.notice}
        />
      ) : (
        <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
          <Image
            accessible
            accessibilityLabel={attachment.name}
            source={getImageSource(renewal.data ?? attachment)}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) =>
              setImage({ status: 'loaded', aspectRatio: source.width / source.height })
            }
            onError={() => setImage({ status: 'failed' })}
            style={imageSize}
          />
        </ResumableZoom>
      )}
      <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
        <TitleBar
          hasBackButton
          title={attachment.name}
          titleDirection="content"
          subtitle={formatFileSize(attachment.sizeBytes)}
          actions={
            <IconButton
              variant="header"
              icon="share-outline"
              label={t('files.openElsewhere')}
              isLoading={openAttachment.isPending}
              onPress={openAttachment.mutate}
            />
          }
        />
      </View>
    </View>
  );
}

// The viewer is dark in both themes.
const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: DARK_THEME.colors.background,
  },
  notice: { margin: SPACING.xl },
  header: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.md,
    backgroundColor: DARK_THEME.colors.backdrop,
  },
});
