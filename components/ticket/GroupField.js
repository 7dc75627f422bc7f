import { useTranslation } from 'react-i18next';

import SelectRow from '../SelectRow';

/** `query` is the result of useGroups. `value` is a group id, or null for no group. */
export default function GroupField({ query, value, ...rowProps }) {
  const { t } = useTranslation('inbox');
  const options = [
    { value: null, label: t('fields.noGroup') },
    ...(query.data ?? []).map((group) => ({ value: group.id, label: group.name })),
  ];

  return (
    <SelectRow
      label={t('fields.group')}
      query={query}
      options={options}
      value={value ?? null}
      {...rowProps}
    />
  );
}
