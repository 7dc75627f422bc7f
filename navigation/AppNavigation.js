import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import PortalHost from '../components/PortalHost';
import ToastHost from '../components/ToastHost';
import { useTheme } from '../context/ThemeProvider';
import { useLockedBackButton } from '../hooks/useBackButton';
import { useLayoutDirection } from '../hooks/useLayoutDirection';
import { useSystemAppearance } from '../hooks/useSystemAppearance';
import AppLock from '../screens/auth/AppLock';
import AppEffects from './AppEffects';
import { navigationRef } from './navigationRef';
import RootStack from './RootStack';

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export default function AppNavigation() {
  const theme = useTheme();
  const { direction } = useLayoutDirection();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useSystemAppearance();
  useLockedBackButton();

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} direction={direction}>
      <AppEffects />
      <AppLock>
        <PortalHost>
          <RootStack />
        </PortalHost>
        <ToastHost />
      </AppLock>
    </NavigationContainer>
  );
}
