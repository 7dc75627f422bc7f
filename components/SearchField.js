import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/tokens';
import { useStyles } from '../context/ThemeProvider';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import Icon from './Icon';
import IconButton from './IconButton';
import TextInput from './TextInput';

const MAX_QUERY_LENGTH = 200;

export default function SearchField({
  value,
  onChangeText,
  placeholder,
  variant = 'header',
  style,
  ...inputProps
}) {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const hasSmallPlaceholder = useIsNarrowWindow() && value === '';

  return (
    <View style={[styles.field, styles[variant], style]}>
      <Icon name="search-outline" size={19} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, hasSmallPlaceholder && styles.smallPlaceholder]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: SPACING.md,
      borderRadius: RADIUS.control,
    },
    header: { backgroundColor: colors.surface },
    surface: { backgroundColor: colors.controlFill },
    smallPlaceholder: { fontSize: 13 },
    input: { flex: 1, marginHorizontal: SPACING.sm },
  });
