import { useTranslation } from 'react-i18next';

import { filterMacros } from '../../utils/suggestions';
import IconTile from '../IconTile';
import PriorityChip from '../ticket/PriorityChip';
import StatusChip from '../ticket/StatusChip';
import SuggestionList from './SuggestionList';
import SuggestionRow from './SuggestionRow';

/** `query` is the result of useMacros. Renders nothing while `searchText` is undefined. */
export default function MacroList({ query, searchText, onSelect, hasActionChips = false }) {
  const { t } = useTranslation('ticket');

  if (searchText === undefined) {
    return null;
  }
  return (
    <SuggestionList
      label={t('macros.title')}
      emptyMessage={t('macros.empty')}
      query={query}
      searchText={searchText}
      items={filterMacros(query.data ?? [], searchText)}
      renderItem={(macro) => (
        <SuggestionRow
          leading={<IconTile icon="flash" tone="amber" />}
          title={`/${macro.shortcut}`}
          titleDirection="ltr"
          preview={macro.body.replace(/\s+/g, ' ')}
          trailing={hasActionChips && <MainActionChip {...macro.actions} />}
          onPress={() => onSelect(macro)}
        />
      )}
    />
  );
}

function MainActionChip({ status, priority }) {
  if (status) {
    return <StatusChip status={status} />;
  }
  return priority && <PriorityChip priority={priority} />;
}
