import { Appearance } from 'react-native';

export const appearance = {
  /** Themes the system's own surfaces: keyboard, pickers and share sheet. */
  applyPreference: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
