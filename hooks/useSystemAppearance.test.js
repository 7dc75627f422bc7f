import { act } from '@testing-library/react-native';

import { usePreferencesStore } from '../store/preferencesStore';
import { renderHookWithProviders } from '../test/render';
import { useSystemAppearance } from './useSystemAppearance';

test('passes a changed appearance to the system', async () => {
  const { services } = renderHookWithProviders(useSystemAppearance);

  await act(async () => usePreferencesStore.setState({ appearance: 'dark' }));

  expect(services.appearance.appliedPreferences).toEqual(['system', 'dark']);
});
