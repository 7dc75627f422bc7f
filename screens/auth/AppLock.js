import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import HeaderGradient from '../../components/HeaderGradient';
import Logo from '../../components/Logo';
import { useServices } from '../../context/ServicesProvider';
import { useIsAppLocked, useIsAppLockEnabled } from '../../hooks/useAppLock';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { applyAppState, useAppLockStore } from '../../store/appLockStore';
import LockScreen from './LockScreen';

/**
 * Hides `children` while the app is locked or not in the foreground. They stay mounted, so a draft,
 * an open sheet and a picker's pending result survive the lock.
 */
export default function AppLock({ children }) {
  const { screenPrivacy } = useServices();
  const isEnabled = useIsAppLockEnabled();
  const isLocked = useIsAppLocked();
  const isCovered = useAppLockStore((state) => isEnabled && state.isCovered);
  const isHidden = isLocked || isCovered;

  useAppStateChange(applyAppState);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    screenPrivacy.enableProtection();
    return () => screenPrivacy.disableProtection();
  }, [isEnabled, screenPrivacy]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hiddenContent]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
      {isCovered && !isLocked && (
        <HeaderGradient style={[StyleSheet.absoluteFill, styles.cover]}>
          <Logo size={88} />
        </HeaderGradient>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center' },
});
