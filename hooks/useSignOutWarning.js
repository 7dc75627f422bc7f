import { useTranslation } from 'react-i18next';

import { useDraftCount } from './useDraftCount';

/** Says what Sign out removes from this device. */
export function useSignOutWarning() {
  const { t } = useTranslation('security');
  const draftCount = useDraftCount();
  return draftCount > 0 ? t('signOut.draftWarning', { count: draftCount }) : t('signOut.warning');
}
