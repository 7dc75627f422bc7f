import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOAD_GUARD_KEY = 'layout-direction-reload';

function getDirection() {
  return I18nManager.isRTL ? 'rtl' : 'ltr';
}

/** @param {'ltr' | 'rtl'} direction */
async function applyDirection(direction) {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
  if (direction === getDirection()) {
    await AsyncStorage.removeItem(RELOAD_GUARD_KEY);
    return;
  }
  // I18nManager.isRTL changes only on a reload. Where even that does not change it (Expo Go), the
  // guard prevents a reload loop. AsyncStorage writes in order, so earlier writes are complete too.
  if ((await AsyncStorage.getItem(RELOAD_GUARD_KEY)) !== direction) {
    await AsyncStorage.setItem(RELOAD_GUARD_KEY, direction);
    await reloadAppAsync(`layout direction changed to ${direction}`);
  }
}

export const layoutDirection = { getDirection, applyDirection };
