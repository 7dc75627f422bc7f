jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
// With its font loaded, an icon renders at once instead of after the test.
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('socket.io-client', () => ({ io: require('./fakeSocket').createSocket }));
jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: require('./stores').createResettableStore,
}));

// On Android the toast animates in JavaScript, and each frame would render outside act.
require('react-native').Platform.constants.isDisableAnimations = true;
require('react-native-reanimated').setUpTests();
