import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import { usePreferencesStore } from '../store/preferencesStore';

/** Keeps the system's surfaces in the theme that Settings chooses. */
export function useSystemAppearance() {
  const { appearance } = useServices();
  const preference = usePreferencesStore((state) => state.appearance);

  useEffect(() => {
    appearance.applyPreference(preference);
  }, [appearance, preference]);
}
