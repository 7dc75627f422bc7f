import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import MacroButton from '../../../components/thread/MacroButton';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  library: 'image-outline',
  document: 'document-attach-outline',
};

export default function ComposerToolbar({ isPickerOpen, onPickFiles, onMacroPress, children }) {
  const { t } = useTranslation('ticket');

  return (
    <View style={styles.toolbar}>
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
        <IconButton
          key={source}
          icon={icon}
          label={t(`files.source.${source}`)}
          isDisabled={isPickerOpen}
          onPress={() => onPickFiles(source)}
        />
      ))}
      <MacroButton onPress={onMacroPress} />
      <View style={styles.spacer} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the first icon, not its touch target, with the text above.
  toolbar: { flexDirection: 'row', alignItems: 'center', marginStart: -11 },
  spacer: { flex: 1 },
});
