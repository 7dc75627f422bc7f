import * as SecureStore from 'expo-secure-store';

// Items are readable when a push starts the app on a locked phone, and stay out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key holds only letters, digits and "._-". A value is a string under 2,048 bytes. */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
