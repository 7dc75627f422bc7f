import { useLayoutEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import i18n from '../i18n';
import { matchDeviceLanguage } from '../i18n/languages';
import { usePreferencesStore } from '../store/preferencesStore';
import { useDeviceSetting } from './useDeviceSetting';

export function useDeviceLanguageCode() {
  return useDeviceSetting((deviceInfo) => matchDeviceLanguage(deviceInfo.getLocales()));
}

/** The user's override, or else the device language. */
export function useLanguageCode() {
  const deviceLanguageCode = useDeviceLanguageCode();
  return usePreferencesStore((state) => state.language) ?? deviceLanguageCode;
}

/** Applies the language to the texts and the layout. A change of direction reloads the app. */
export function useApplyLanguage() {
  const { layoutDirection } = useServices();
  const languageCode = useLanguageCode();

  useLayoutEffect(() => {
    i18n.changeLanguage(languageCode);
    layoutDirection.applyDirection(i18n.dir(languageCode));
  }, [languageCode, layoutDirection]);
}
