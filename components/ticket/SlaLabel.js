import { useNow } from '../../hooks/useNow';
import { useSlaText } from '../../hooks/useSlaText';
import Chip from '../Chip';

/** A chip with the SLA time left. Renders nothing unless the SLA is at risk or overdue. */
export default function SlaLabel({ ticket }) {
  const slaText = useSlaText(ticket, useNow());

  return slaText && <Chip tone="red" icon="timer-outline" label={slaText} />;
}
