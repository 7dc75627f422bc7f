import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '../../constants/tickets';
import Chip from '../Chip';

export default function StatusChip({ status, ...chipProps }) {
  const { t } = useTranslation('inbox');

  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} {...chipProps} />;
}
