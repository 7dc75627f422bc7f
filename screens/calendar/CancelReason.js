import truncate from 'lodash/truncate';
import { useState } from 'react';

import Text from '../../components/Text';
import Touchable from '../../components/Touchable';

const EXCERPT_LENGTH = 140;

/** A long reason is shortened until it is tapped. */
export default function CancelReason({ reason }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncate(reason, { length: EXCERPT_LENGTH, omission: '…' });
  const text = (
    <Text variant="secondary" color="secondaryText" direction="content">
      {isExpanded ? reason : excerpt}
    </Text>
  );

  if (excerpt === reason) {
    return text;
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      {text}
    </Touchable>
  );
}
