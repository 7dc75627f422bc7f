import { focusManager, useIsFetching, useIsMutating } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { queryClient } from '../api/queryClient';
import { createUserKey } from '../api/queryKeys';
import { selectWorkspace } from '../store/workspaceStore';
import { USER, WORKSPACE_ID } from '../test/account';
import { createErrorResponse, fakeApi } from '../test/fakeApi';
import { createServicesWithPush, serveSummary } from '../test/notificationFixtures';
import { renderHookWithProviders } from '../test/render';
import { holdResponse } from '../test/ticketScreen';
import { usePushRegistration } from './usePushRegistration';

const REGISTRATION = { token: 'device-token', workspaceId: WORKSPACE_ID };

/** Resolves once the token has been requested and `pendingCount` requests are pending. */
async function renderRegistration(pushFields, { pendingCount = 0 } = {}) {
  const services = createServicesWithPush({
    getToken: jest.fn(async () => REGISTRATION.token),
    ...pushFields,
  });
  const { result } = renderHookWithProviders(
    () => {
      usePushRegistration();
      return useIsFetching() + useIsMutating();
    },
    { services },
  );
  await waitFor(() => expect(services.push.getToken).toHaveBeenCalled());
  await waitFor(() => expect(result.current).toBe(pendingCount));
  return services.push;
}

beforeEach(() => {
  serveSummary();
  fakeApi.on('POST /push/tokens', undefined);
  fakeApi.on('DELETE /push/tokens', undefined);
});

test('registers the token under the active workspace', async () => {
  const push = await renderRegistration();

  await waitFor(() => expect(push.registrations).toEqual([REGISTRATION]));
});

test('sends nothing if the server has the registration', async () => {
  serveSummary({ pushRegistration: REGISTRATION });

  await renderRegistration();

  expect(fakeApi.getRequests().map(({ route }) => route)).toEqual(['GET /me/notification-summary']);
});

test('does not act on a cached summary that is being refetched', async () => {
  const summaryKey = [...createUserKey(USER.id), 'notification-summary'];
  queryClient.setQueryData(summaryKey, { unreadCounts: {} }, { updatedAt: 1 });
  holdResponse('GET /me/notification-summary');

  await renderRegistration({}, { pendingCount: 1 });

  expect(fakeApi.getRequests('POST /push/tokens')).toEqual([]);
});

test('registers a token that the phone has replaced', async () => {
  serveSummary({ pushRegistration: { ...REGISTRATION, token: 'previous-token' } });

  const push = await renderRegistration();

  await waitFor(() => expect(push.registrations).toEqual([REGISTRATION]));
});

test('registers again after a workspace switch', async () => {
  serveSummary({ pushRegistration: REGISTRATION });
  const push = await renderRegistration();

  await act(async () => selectWorkspace('workspace-2'));

  await waitFor(() =>
    expect(push.registrations).toEqual([{ ...REGISTRATION, workspaceId: 'workspace-2' }]),
  );
});

test('repeats a failed registration on the next return to the foreground', async () => {
  fakeApi.on('POST /push/tokens', createErrorResponse(500, 'internal_error'));
  const push = await renderRegistration();
  await waitFor(() => expect(fakeApi.getRequests('POST /push/tokens')).toHaveLength(1));
  fakeApi.on('POST /push/tokens', undefined);

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });

  await waitFor(() => expect(push.registrations).toEqual([REGISTRATION]));
});

test('registers nothing on a device that cannot get a token', async () => {
  await renderRegistration({
    getToken: jest.fn().mockRejectedValue(new Error('E_REGISTRATION_FAILED')),
  });

  expect(fakeApi.getRequests('POST /push/tokens')).toEqual([]);
});

test('unregisters once the permission is revoked', async () => {
  serveSummary({ pushRegistration: REGISTRATION });
  const services = createServicesWithPush({ permission: 'denied' });

  renderHookWithProviders(usePushRegistration, { services });

  await waitFor(() => expect(services.push.unregisterCount).toBe(1));
});
