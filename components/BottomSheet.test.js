import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { navigationRef } from '../navigation/navigationRef';
import { mockBackButton } from '../test/backButton';
import { renderWithProviders } from '../test/render';
import BottomSheet from './BottomSheet';
import Text from './Text';

function renderStackedSheets({ onCloseLower, onCloseUpper } = {}) {
  renderWithProviders(
    <>
      <Text role="heading">Screen</Text>
      <BottomSheet isOpen title="Lower" onClose={onCloseLower} />
      <BottomSheet isOpen title="Upper" onClose={onCloseUpper} />
    </>,
  );
  return screen.findByText('Upper');
}

test('a screen reader reaches only the top sheet', async () => {
  await renderStackedSheets();

  expect(screen.getByRole('heading')).toHaveTextContent('Upper');
});

test('Android back closes only the top sheet', async () => {
  const pressBackButton = mockBackButton();
  const [onCloseLower, onCloseUpper] = [jest.fn(), jest.fn()];
  await renderStackedSheets({ onCloseLower, onCloseUpper });

  const isHandled = pressBackButton();

  expect(isHandled).toBe(true);
  expect(onCloseUpper).toHaveBeenCalledTimes(1);
  expect(onCloseLower).not.toHaveBeenCalled();
});

test('a sheet does not cover a screen that opens above its own', async () => {
  await renderStackedSheets();

  await act(async () => navigationRef.navigate('Ticket'));

  expect(screen.queryByText('Upper')).not.toBeOnTheScreen();
});

test('a sheet scrolls to the label of its focused input once the keyboard is open', async () => {
  renderWithProviders(<BottomSheet isOpen title="Properties" />);
  await screen.findByText('Properties');
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout: (_ancestor, onSuccess) => onSuccess(16, 336) });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 300 });
});
