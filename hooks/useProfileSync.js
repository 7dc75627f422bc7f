import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useEffect } from 'react';

import { useProfileSyncStore } from '../store/profileSyncStore';
import { useUpdateCurrentUser } from './useCurrentUser';
import { useDeviceTimeZone } from './useDeviceSetting';
import { useIsOffline } from './useIsOffline';
import { useLanguageCode } from './useLanguage';

/**
 * Saves the language and timezone to the user's profile, for emails and pushes. Only a change on
 * this device is sent, so two devices never overwrite each other in turn. A failed save is
 * repeated after the next reconnect or start.
 */
export function useProfileSync() {
  const locale = useLanguageCode();
  const timezone = useDeviceTimeZone();
  const isOffline = useIsOffline();
  const savedValues = useProfileSyncStore();
  const { mutate: updateUser } = useUpdateCurrentUser();

  useEffect(() => {
    const changes = pickBy({ locale, timezone }, (value, field) => value !== savedValues[field]);
    if (!isOffline && !isEmpty(changes)) {
      updateUser(changes, { onSuccess: () => useProfileSyncStore.setState(changes) });
    }
  }, [locale, timezone, savedValues, isOffline, updateUser]);
}
