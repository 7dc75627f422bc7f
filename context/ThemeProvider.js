import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../constants/themes';
import { usePreferencesStore } from '../store/preferencesStore';

const ThemeContext = createContext(LIGHT_THEME);

const getMemoizedFactory = memoize((createStyles) => memoize(createStyles));

export default function ThemeProvider({ children }) {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `createStyles(theme)`, computed once per theme. `createStyles` must be defined at module level. */
export function useStyles(createStyles) {
  return getMemoizedFactory(createStyles)(useTheme());
}
