import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar';
import SuggestionList from '../../../components/thread/SuggestionList';
import SuggestionRow from '../../../components/thread/SuggestionRow';
import { useCurrentUserId } from '../../../hooks/useCurrentUser';
import { useMembers } from '../../../hooks/useMembers';
import { filterMembers } from '../../../utils/suggestions';

export default function MentionList({ searchText, onSelect }) {
  const { t } = useTranslation('ticket');
  const currentUserId = useCurrentUserId();
  const query = useMembers();
  const teammates = (query.data ?? []).filter(({ userId }) => userId !== currentUserId);

  return (
    <SuggestionList
      label={t('mentions.title')}
      emptyMessage={t('mentions.empty')}
      query={query}
      searchText={searchText}
      items={filterMembers(teammates, searchText)}
      renderItem={(member) => (
        <SuggestionRow
          leading={<Avatar name={member.displayName} size={34} />}
          title={member.displayName}
          preview={member.email}
          onPress={() => onSelect(member)}
        />
      )}
    />
  );
}
