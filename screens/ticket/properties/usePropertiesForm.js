import difference from 'lodash/difference';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState } from 'react';

const FIELDS = ['status', 'priority', 'assigneeId', 'groupId'];

/**
 * Holds the agent's edits apart from the live `ticket`, so that `changes` never reverts what a
 * colleague saves while the sheet is open.
 */
export function usePropertiesForm(ticket) {
  const [fieldEdits, setFieldEdits] = useState({});
  const [tagEdits, setTagEdits] = useState({ added: [], removed: [] });
  const tags = union(difference(ticket.tags, tagEdits.removed), tagEdits.added);
  const omitUnchanged = (edits) => pickBy(edits, (value, field) => value !== ticket[field]);

  return {
    values: { ...pick(ticket, FIELDS), ...fieldEdits, tags },
    changes: {
      ...omitUnchanged(fieldEdits),
      ...(xor(tags, ticket.tags).length > 0 && { tags }),
    },
    setField: (field, value) =>
      setFieldEdits((edits) => omitUnchanged({ ...edits, [field]: value })),
    setTags: (editedTags) =>
      setTagEdits({
        added: difference(editedTags, ticket.tags),
        removed: difference(ticket.tags, editedTags),
      }),
  };
}
