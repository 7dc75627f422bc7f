import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import merge from 'lodash/merge';

import { apiClient } from '../api/client';
import { queryClient } from '../api/queryClient';
import i18n from '../i18n';
import { resetAppState } from './appState';
import { fakeApi, handleRequest } from './fakeApi';
import { fakeSocket } from './fakeSocket';
import { resetStores } from './stores';

configure({ asyncUtilTimeout: 5000 });

apiClient.defaults.adapter = handleRequest;
notifyManager.setNotifyFunction((notify) =>
  act(() => {
    notify();
  }),
);
// A finite gcTime leaves timers that keep Jest running.
queryClient.setDefaultOptions(
  merge({}, queryClient.getDefaultOptions(), {
    queries: { gcTime: Infinity, retryDelay: 0 },
    mutations: { gcTime: Infinity },
  }),
);

// A FlatList renders its next batch of rows from its own timer, which a test cannot wrap in act.
const logError = console.error;
console.error = (message, ...values) => {
  if (!(String(message).includes('not wrapped in act') && values[0] === 'VirtualizedList')) {
    logError(message, ...values);
  }
};

beforeEach(async () => {
  fakeApi.reset();
  fakeSocket.reset();
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  resetAppState();
  resetStores();
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});
