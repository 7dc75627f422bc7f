import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeProvider';
import { getErrorMessage } from '../../i18n/errorMessage';
import Divider from '../Divider';
import Text from '../Text';
import { SUGGESTION_ROW_HEIGHT } from './SuggestionRow';

/**
 * The card above a composer that lists `items`, the matches of `searchText` in the data of `query`.
 * Search text without a match is ordinary text, and shows nothing.
 */
export default function SuggestionList({
  label,
  query,
  searchText,
  items,
  renderItem,
  emptyMessage,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);

  if (items.length === 0 && searchText !== '') {
    return null;
  }

  function getPlaceholder() {
    if (query.isError) {
      return getErrorMessage(query.error);
    }
    return query.isPending ? t('loading') : emptyMessage;
  }

  return (
    <View role="group" aria-label={label} style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        {items.map((item, index) => (
          <Fragment key={item.id ?? item.userId}>
            {index > 0 && <Divider />}
            {renderItem(item)}
          </Fragment>
        ))}
        {items.length === 0 && (
          <Text variant="secondary" color="secondaryText" style={styles.placeholder}>
            {getPlaceholder()}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      // Above the keyboard, this card gives up its height before the composer does.
      flexShrink: 1000,
      minHeight: SUGGESTION_ROW_HEIGHT,
      maxHeight: SUGGESTION_ROW_HEIGHT * 3.6,
      marginHorizontal: SPACING.cardGap,
      marginBottom: SPACING.cardGap,
      borderWidth: 1,
      borderColor: colors.raisedBorder,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.raised,
    },
    content: { paddingHorizontal: SPACING.cardPadding },
    placeholder: { paddingVertical: 19 },
  });
