import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import DiscardChangesSheet from './DiscardChangesSheet';

/**
 * Asks before the screen is removed with unsaved input. A removal during a save waits for the result of that save.
 *
 * @param {{isDirty: boolean, saveStatus?: import('@tanstack/react-query').MutationStatus}} props
 */
export default function DiscardChangesGuard({ isDirty, saveStatus }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const hasUnsavedInput = isDirty && saveStatus !== 'success' && !isDiscarded;

  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (blockedAction && !hasUnsavedInput) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, hasUnsavedInput, navigation]);

  return (
    <DiscardChangesSheet
      isOpen={blockedAction !== null && hasUnsavedInput && saveStatus !== 'pending'}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => setIsDiscarded(true)}
    />
  );
}
