import { useTranslation } from 'react-i18next';

import { SELECTABLE_STATUSES } from '../../constants/tickets';
import OptionPills from '../OptionPills';

/** "New" is an option only while it is the `savedValue`, so that an unsaved change can be reverted. */
export default function StatusField({ savedValue, ...pillProps }) {
  const { t } = useTranslation('inbox');
  const statuses = savedValue === 'new' ? ['new', ...SELECTABLE_STATUSES] : SELECTABLE_STATUSES;
  const options = statuses.map((status) => ({ value: status, label: t(`status.${status}`) }));

  return <OptionPills label={t('fields.status')} options={options} {...pillProps} />;
}
