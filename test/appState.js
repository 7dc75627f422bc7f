import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  };
}

/** @param {'active' | 'inactive' | 'background'} appState */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => [...listeners].forEach((listener) => listener(appState)));
}
