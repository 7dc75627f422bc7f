import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import MessageText from '../../../components/thread/MessageText';
import { SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../context/ThemeProvider';

export default function QuotedText({ text }) {
  const { t } = useTranslation('ticket');
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);

  // The list grows upwards, so a button under the text stays beneath the finger.
  return (
    <>
      {isExpanded && (
        <View style={styles.quote}>
          <MessageText body={text} variant="secondary" color="secondaryText" />
        </View>
      )}
      <Button
        variant="link"
        label={isExpanded ? t('thread.hideQuotedText') : t('thread.showQuotedText')}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    quote: {
      paddingStart: SPACING.cardGap,
      borderStartWidth: 2,
      borderStartColor: colors.inputBorder,
    },
    toggle: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
  });
