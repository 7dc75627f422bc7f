import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createFakeServices } from './dev/fakes';
import { requestScreen } from './store/screenRequestStore';
import { useWorkspaceStore } from './store/workspaceStore';
import { MEMBERSHIP, TOKEN } from './test/account';
import { setAppState } from './test/appState';
import { createErrorResponse, fakeApi } from './test/fakeApi';
import { fakeSocket } from './test/fakeSocket';
import { getCurrentRoute } from './test/render';
import { renderApp } from './test/renderApp';
import { createPage, createTicket } from './test/ticketFixtures';

const SECOND_MEMBERSHIP = { workspaceId: 'workspace-2', workspaceName: 'Harbor', role: 'admin' };
const memberships = [MEMBERSHIP, SECOND_MEMBERSHIP];

const waitForRoute = (name) => waitFor(() => expect(getCurrentRoute().name).toBe(name));
const countMembershipRequests = () => fakeApi.getRequests('GET /me/memberships').length;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('cold start', () => {
  test('opens Sign in without a stored session', async () => {
    await renderApp({ isSignedIn: false });

    await waitForRoute('SignIn');
  });

  test('opens the inbox with a stored session and workspace', async () => {
    await renderApp();

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeSelected();
  });

  test('opens the workspace picker without a stored workspace', async () => {
    await renderApp({ workspaceId: null, memberships });

    expect(await screen.findByText('Choose a workspace')).toBeVisible();
  });

  test('opens the screen of the link that started the app', async () => {
    const services = createFakeServices();
    services.links.initialUrl = 'covedesk://settings';

    await renderApp({ services });

    await waitForRoute('Settings');
  });

  test('a reload does not reopen the launch link', async () => {
    const services = createFakeServices();
    services.links.initialUrl = 'covedesk://settings';
    const { unmount } = await renderApp({ services });
    await waitFor(() => expect(getCurrentRoute().name).toBe('Settings'));

    unmount();
    await renderApp({ services });

    expect(getCurrentRoute().name).toBe('Inbox');
  });
});

describe('before the first socket connection', () => {
  const serveTicket = (subject) =>
    fakeApi.on('GET /tickets', createPage([createTicket({ subject })]));

  test('the inbox loads', async () => {
    serveTicket('Old subject');

    await renderApp({ isSocketConnected: false });

    expect(await screen.findByText('Old subject')).toBeOnTheScreen();
  });

  test('a missed event causes a refetch', async () => {
    serveTicket('Old subject');
    await renderApp();
    await screen.findByText('Old subject');
    serveTicket('New subject');

    await fakeSocket.receive('events:missed', {});

    expect(await screen.findByText('New subject')).toBeOnTheScreen();
  });

  test('a missed event repeats a request that is still unanswered', async () => {
    fakeApi.on('GET /tickets', () => new Promise(() => {}));
    await renderApp();
    await waitFor(() => expect(fakeApi.getRequests('GET /tickets')).toHaveLength(1));
    serveTicket('New subject');

    await fakeSocket.receive('events:missed', {});

    expect(await screen.findByText('New subject')).toBeOnTheScreen();
  });
});

describe('workspace switch', () => {
  async function switchWorkspace() {
    await renderApp({ memberships });
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await userEvent.press(await screen.findByRole('button', { name: /^Workspace/ }));
    await userEvent.press(await screen.findByRole('button', { name: /^Harbor/ }));
  }

  test('opens the inbox', async () => {
    await switchWorkspace();

    await waitForRoute('Inbox');
  });

  test('replaces the socket', async () => {
    await switchWorkspace();

    const [firstSocket, secondSocket] = fakeSocket.getSockets();
    expect(firstSocket.disconnect).toHaveBeenCalled();
    expect(await secondSocket.getHandshake()).toMatchObject({
      token: TOKEN,
      workspaceId: 'workspace-2',
    });
  });
});

describe('screen request', () => {
  test('switches to its workspace before it opens the screen', async () => {
    await renderApp({ memberships });

    await act(async () => requestScreen({ name: 'Privacy', workspaceId: 'workspace-2' }));

    await waitForRoute('Privacy');
    expect(useWorkspaceStore.getState().workspaceId).toBe('workspace-2');
  });

  test('is refused for a workspace that the user is not a member of', async () => {
    await renderApp();

    await act(async () => requestScreen({ name: 'Privacy', workspaceId: 'workspace-9' }));

    expect(
      await screen.findByText('You no longer have access to that workspace.'),
    ).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Inbox');
  });
});

describe('after the socket closes', () => {
  beforeEach(() => renderApp({ memberships }));

  test('a revoked session returns to Sign in', async () => {
    fakeApi.on('GET /me/memberships', createErrorResponse(401, 'session_revoked'));

    await fakeSocket.disconnect({ isClosedByServer: true });

    await waitForRoute('SignIn');
  });

  test('a removed member gets the workspace picker with the reason', async () => {
    fakeApi.on('GET /me/memberships', { items: [SECOND_MEMBERSHIP] });

    await fakeSocket.disconnect({ isClosedByServer: true });

    expect(await screen.findByText(/no longer have access to the workspace/)).toBeVisible();
  });

  test('a reconnect refetches active queries', async () => {
    await fakeSocket.disconnect();
    const requestCount = countMembershipRequests();

    await fakeSocket.connect();

    await waitFor(() => expect(countMembershipRequests()).toBe(requestCount + 1));
  });
});

test('a return to the foreground refetches active queries', async () => {
  await renderApp();
  await setAppState('background');
  const requestCount = countMembershipRequests();

  await setAppState('active');

  await waitFor(() => expect(countMembershipRequests()).toBe(requestCount + 1));
});

test('pressing the selected tab scrolls its list to the top', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await renderApp();

  await userEvent.press(await screen.findByRole('tab', { name: 'Inbox' }));

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});
