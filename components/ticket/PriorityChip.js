import { useTranslation } from 'react-i18next';

import Chip from '../Chip';

const PRIORITY_APPEARANCES = {
  low: { tone: 'neutral', icon: 'arrow-down' },
  normal: { tone: 'neutral', icon: 'remove' },
  high: { tone: 'orange', icon: 'arrow-up' },
  urgent: { tone: 'red', icon: 'flame' },
};

export default function PriorityChip({ priority, ...chipProps }) {
  const { t } = useTranslation('inbox');

  return (
    <Chip label={t(`priority.${priority}`)} {...PRIORITY_APPEARANCES[priority]} {...chipProps} />
  );
}
