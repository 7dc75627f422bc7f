import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';

import { useCurrentUserId } from '../../hooks/useCurrentUser';
import Avatar from '../Avatar';
import SelectRow from '../SelectRow';

const AVATAR_SIZE = 30;

/** `query` is the result of useMembers. `value` is a user id, or null for no assignee. */
export default function AssigneeField({ query, value, ...rowProps }) {
  const { t } = useTranslation('inbox');
  const currentUserId = useCurrentUserId();
  const members = partition(query.data, { userId: currentUserId }).flat();
  const options = [
    {
      value: null,
      label: t('fields.noAssignee'),
      leading: <Avatar tone="neutral" size={AVATAR_SIZE} />,
    },
    ...members.map(({ userId, displayName }) => ({
      value: userId,
      label:
        userId === currentUserId ? t('fields.currentUser', { name: displayName }) : displayName,
      leading: <Avatar name={displayName} size={AVATAR_SIZE} />,
    })),
  ];

  return (
    <SelectRow
      label={t('fields.assignee')}
      query={query}
      options={options}
      value={value ?? null}
      {...rowProps}
    />
  );
}
