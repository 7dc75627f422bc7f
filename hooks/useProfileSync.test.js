import { act, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '../store/preferencesStore';
import { useProfileSyncStore } from '../store/profileSyncStore';
import { setAppState } from '../test/appState';
import { fakeApi } from '../test/fakeApi';
import { renderHookWithProviders, setOffline } from '../test/render';
import { useProfileSync } from './useProfileSync';

const listSentChanges = () => fakeApi.getRequests('PATCH /me').map(({ body }) => body);

async function waitForSavedValues(expected) {
  await waitFor(() => expect(useProfileSyncStore.getState()).toMatchObject(expected));
}

test('saves the locale and the timezone after a sign-in', async () => {
  renderHookWithProviders(useProfileSync);

  await waitForSavedValues({ locale: 'en' });
  expect(listSentChanges()).toEqual([{ locale: 'en', timezone: 'UTC' }]);
});

describe('with both values saved earlier', () => {
  beforeEach(() => useProfileSyncStore.setState({ locale: 'en', timezone: 'UTC' }));

  test('saves only the timezone when the device zone changes', async () => {
    const { services } = renderHookWithProviders(useProfileSync);

    services.deviceInfo.settings.timeZone = 'Asia/Tokyo';
    await setAppState('active');

    await waitForSavedValues({ timezone: 'Asia/Tokyo' });
    expect(listSentChanges()).toEqual([{ timezone: 'Asia/Tokyo' }]);
  });

  test('saves a language chosen offline when the connection returns', async () => {
    renderHookWithProviders(useProfileSync);
    await setOffline(true);
    await act(async () => usePreferencesStore.getState().setLanguage('ar'));

    await setOffline(false);

    await waitForSavedValues({ locale: 'ar' });
    expect(listSentChanges()).toEqual([{ locale: 'ar' }]);
  });
});
