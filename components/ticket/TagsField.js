import difference from 'lodash/difference';
import union from 'lodash/union';
import without from 'lodash/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../../constants/tickets';
import { SPACING } from '../../constants/tokens';
import { parseTags, TAG_SEPARATOR_PATTERN } from '../../utils/tags';
import Button from '../Button';
import Chip from '../Chip';
import FieldError from '../FieldError';
import FieldLabel from '../FieldLabel';
import InputFrame from '../InputFrame';
import TextInput from '../TextInput';

const EMPTY_INPUT = { text: '', pendingTag: undefined };

/** The tag being typed is already part of `value`, so a form that is saved before Return keeps it. */
export default function TagsField({ value, onChange, suggestions = [], isDisabled = false }) {
  const { t } = useTranslation('inbox');
  const [input, setInput] = useState(EMPTY_INPUT);
  const [error, setError] = useState();
  const [isFocused, setIsFocused] = useState(false);
  const committedTags = without(value, input.pendingTag);
  const suggestedTag =
    input.pendingTag &&
    difference(suggestions, value).find((tag) => tag.startsWith(input.pendingTag));

  function findLimitError(tags) {
    if (tags.length > MAX_TAG_COUNT) {
      return t('fields.tooManyTags', { limit: MAX_TAG_COUNT });
    }
    if (tags.some((tag) => [...tag].length > MAX_TAG_LENGTH)) {
      return t('common:validation.tooLong', { limit: MAX_TAG_LENGTH });
    }
    return undefined;
  }

  function changeText(text) {
    const tags = union(committedTags, parseTags(text));
    const limitError = findLimitError(tags);
    setError(limitError);
    if (!limitError) {
      setInput(
        TAG_SEPARATOR_PATTERN.test(text)
          ? EMPTY_INPUT
          : { text, pendingTag: tags[committedTags.length] },
      );
      onChange(tags);
    }
  }

  function commitPendingTag() {
    setInput(EMPTY_INPUT);
    setError(undefined);
  }

  return (
    <View style={styles.field}>
      <FieldLabel>{t('fields.tags')}</FieldLabel>
      <InputFrame
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        isDisabled={isDisabled}
        style={styles.frame}
      >
        {committedTags.map((tag) => (
          <Chip
            key={tag}
            tone="teal"
            label={tag}
            onRemove={isDisabled ? undefined : () => onChange(without(value, tag))}
          />
        ))}
        <TextInput
          aria-label={t('fields.tags')}
          placeholder={isDisabled ? undefined : t('fields.addTag')}
          value={input.text}
          editable={!isDisabled}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={commitPendingTag}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {suggestedTag && (
          <Button
            variant="link"
            icon="add"
            label={suggestedTag}
            onPress={() => changeText(`${suggestedTag},`)}
          />
        )}
      </InputFrame>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  frame: { flexWrap: 'wrap', columnGap: 6, paddingVertical: 3 },
  input: { flexGrow: 1, width: 96 },
});
