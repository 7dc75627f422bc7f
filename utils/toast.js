import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

function showToast(type, message, action) {
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** @param {{label: string, onPress: () => void}} [action] */
export function showSuccessToast(message, action) {
  showToast('success', message, action);
}

export function showErrorToast(message, action) {
  showToast('error', message, action);
}

export function showInfoToast(message, action) {
  showToast('info', message, action);
}
