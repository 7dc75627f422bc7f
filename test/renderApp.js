import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, waitFor } from '@testing-library/react-native';

import App from '../App';
import { createFakeServices } from '../dev/fakes';
import { navigationRef } from '../navigation/navigationRef';
import { selectWorkspace } from '../store/workspaceStore';
import { serveAccount, SERVER_URL, SESSION, WORKSPACE_ID } from './account';
import { fakeSocket } from './fakeSocket';

/** Starts the whole app from stored state, as a cold start does. */
export async function renderApp({
  services = createFakeServices(),
  isSignedIn = true,
  workspaceId = isSignedIn ? WORKSPACE_ID : null,
  memberships,
  isSocketConnected = workspaceId !== null,
} = {}) {
  serveAccount({ memberships });
  selectWorkspace(workspaceId);
  await AsyncStorage.setItem('installed', 'true');
  await services.secureStorage.setItem(
    'session',
    JSON.stringify(isSignedIn ? SESSION : { serverUrl: SERVER_URL }),
  );

  const result = render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (isSocketConnected) {
    await fakeSocket.connect();
  }
  return { services, ...result };
}
