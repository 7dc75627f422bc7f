import { useTranslation } from 'react-i18next';

import { PRIORITIES } from '../../constants/tickets';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import OptionPills from '../OptionPills';

export default function PriorityField(pillProps) {
  const { t } = useTranslation('inbox');
  const columnCount = useIsNarrowWindow() ? 2 : undefined;
  const options = PRIORITIES.map((priority) => ({
    value: priority,
    label: t(`priority.${priority}`),
  }));

  return (
    <OptionPills
      label={t('fields.priority')}
      options={options}
      columnCount={columnCount}
      {...pillProps}
    />
  );
}
