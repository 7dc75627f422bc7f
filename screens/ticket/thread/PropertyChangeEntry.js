import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import { SPACING } from '../../../constants/tokens';
import { useJoinDetails } from '../../../hooks/useJoinDetails';

export default function PropertyChangeEntry({ message }) {
  const { t } = useTranslation('ticket');
  const joinDetails = useJoinDetails();
  // The name is used for the current user too, so that no language has to conjugate for "you".
  const author = joinDetails([message.authorName || t('change.systemAuthor')]);

  const createSentence = (key, values = []) =>
    t(`change.${key}`, { author, value: joinDetails(values) });

  function describeChange({ field, value, assigneeId, addedTags = [], removedTags = [] }) {
    if (field === 'status') {
      return createSentence(field, [t(`inbox:status.${value}`)]);
    }
    if (field === 'priority') {
      return createSentence(field, [t(`inbox:priority.${value}`)]);
    }
    if (field === 'tags') {
      return [
        addedTags.length > 0 && createSentence('tagsAdded', addedTags),
        removedTags.length > 0 && createSentence('tagsRemoved', removedTags),
      ].filter(Boolean);
    }
    if (!value) {
      return createSentence(`${field}Removed`);
    }
    return assigneeId === message.authorId
      ? createSentence('assigneeSelf')
      : createSentence(field, [value]);
  }

  return (
    <View style={styles.entry}>
      {message.changes.flatMap(describeChange).map((sentence) => (
        <Text key={sentence} variant="chip" weight="regular" color="secondaryText" align="center">
          {sentence}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.xs, paddingVertical: 2, paddingHorizontal: SPACING.lg },
});
