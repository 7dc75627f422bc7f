import { NavigationContainer, useNavigation, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '../api/queryClient';
import { createUserKey } from '../api/queryKeys';
import { openSocket } from '../api/socket';
import PortalHost from '../components/PortalHost';
import ToastHost from '../components/ToastHost';
import ServicesProvider from '../context/ServicesProvider';
import ThemeProvider from '../context/ThemeProvider';
import { createFakeServices } from '../dev/fakes';
import { createCurrentUserQuery } from '../hooks/useCurrentUser';
import { createMembershipsQuery } from '../hooks/useMemberships';
import i18n from '../i18n';
import { navigationRef } from '../navigation/navigationRef';
import { setServerUrl, setSession } from '../store/sessionStore';
import { selectWorkspace } from '../store/workspaceStore';
import { MEMBERSHIP, serveAccount, SERVER_URL, TOKEN, USER, WORKSPACE_ID } from './account';
import { fakeSocket } from './fakeSocket';

const Stack = createNativeStackNavigator();

const SHARED_ROUTE_NAMES = [
  'Tabs',
  'BookMeeting',
  'Chat',
  'ChatRouting',
  'Customer',
  'NewTicket',
  'Notifications',
  'NotificationSettings',
  'SignIn',
  'Ticket',
  'WorkspacePicker',
];

function EmptyScreen() {
  return null;
}

function signIn(user, memberships) {
  const userKey = createUserKey(user.id);
  serveAccount({ user, memberships });
  queryClient.setQueryData(createCurrentUserQuery(userKey).queryKey, user);
  queryClient.setQueryData(createMembershipsQuery(userKey).queryKey, memberships);
  setSession({ token: TOKEN, userId: user.id });
  selectWorkspace(WORKSPACE_ID);
  openSocket({ serverUrl: SERVER_URL, token: TOKEN, workspaceId: WORKSPACE_ID });
  fakeSocket.acceptConnection();
}

function prepareEnvironment({
  services = createFakeServices(),
  isSignedIn = true,
  user,
  role = 'agent',
  memberships = [{ ...MEMBERSHIP, role }],
  language = 'en',
  params,
  routeNames = [],
} = {}) {
  i18n.changeLanguage(language);
  services.layoutDirection.applyDirection(i18n.dir(language));
  setServerUrl(SERVER_URL);
  if (isSignedIn) {
    signIn({ ...USER, ...user }, memberships);
  }
  // The tested screen sits above "Tabs", so that it can go back.
  const initialState = { routes: [{ name: 'Tabs' }, { name: 'Tested', params }] };

  function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <ServicesProvider services={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <NavigationContainer ref={navigationRef} initialState={initialState}>
                <PortalHost>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Tested">{() => children}</Stack.Screen>
                    {[...new Set([...SHARED_ROUTE_NAMES, ...routeNames])].map((name) => (
                      <Stack.Screen key={name} name={name} component={EmptyScreen} />
                    ))}
                  </Stack.Navigator>
                </PortalHost>
                <ToastHost />
              </NavigationContainer>
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesProvider>
      </GestureHandlerRootView>
    );
  }

  return { services, wrapper: Providers };
}

/** Renders `element` for a signed-in agent with a connected socket and fake services. */
export function renderWithProviders(element, options) {
  const { services, wrapper } = prepareEnvironment(options);
  return { services, ...render(element, { wrapper }) };
}

export function renderHookWithProviders(useHook, options) {
  const { services, wrapper } = prepareEnvironment(options);
  return { services, ...renderHook(useHook, { wrapper }) };
}

/** Like renderWithProviders, and passes the `navigation` and `route` props. */
export function renderScreen(ScreenComponent, options) {
  function ScreenWithProps() {
    return <ScreenComponent navigation={useNavigation()} route={useRoute()} />;
  }
  return renderWithProviders(<ScreenWithProps />, options);
}

export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}

export async function setOffline(isOffline) {
  await act(async () => onlineManager.setOnline(!isOffline));
}
