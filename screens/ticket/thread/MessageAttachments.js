import partition from 'lodash/partition';
import { StyleSheet, View } from 'react-native';

import { isImage } from '../../../utils/attachments';
import DocumentAttachment from './DocumentAttachment';
import ImageAttachment from './ImageAttachment';

export default function MessageAttachments({ attachments }) {
  const [images, documents] = partition(attachments, isImage);

  if (attachments.length === 0) {
    return null;
  }
  return (
    <View style={styles.attachments}>
      {images.map((image) => (
        <ImageAttachment key={image.id} attachment={image} isAlone={images.length === 1} />
      ))}
      {documents.map((document) => (
        <DocumentAttachment key={document.id} attachment={document} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    minWidth: 210,
    paddingVertical: 3,
  },
});
