import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import DraftFile from './DraftFile';

export default function DraftFileList({ files, onRemove, onRetry }) {
  if (files.length === 0) {
    return null;
  }
  // The newest file comes first, so that it is in view while it uploads.
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.list}
    >
      {[...files].reverse().map((file) => (
        <DraftFile
          key={file.id}
          file={file}
          onRemove={() => onRemove(file)}
          onRetry={() => onRetry(file)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  list: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
