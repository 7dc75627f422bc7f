import { useTranslation } from 'react-i18next';

import Chip from '../Chip';

const STATUS_TONES = {
  new: 'violet',
  open: 'blue',
  pending: 'amber',
  solved: 'green',
  closed: 'neutral',
};

export default function StatusChip({ status, ...chipProps }) {
  const { t } = useTranslation('inbox');

  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} {...chipProps} />;
}
