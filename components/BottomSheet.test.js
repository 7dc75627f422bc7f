import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { navigationRef } from '../navigation/navigationRef';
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
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const [onCloseLower, onCloseUpper] = [jest.fn(), jest.fn()];
  await renderStackedSheets({ onCloseLower, onCloseUpper });
  const [, newestListener] = addEventListener.mock.lastCall;

  const isHandled = newestListener();

  expect(isHandled).toBe(true);
  expect(onCloseUpper).toHaveBeenCalledTimes(1);
  expect(onCloseLower).not.toHaveBeenCalled();
});

test('a sheet does not cover a screen that opens above its own', async () => {
  await renderStackedSheets();

  await act(async () => navigationRef.navigate('Ticket'));

  expect(screen.queryByText('Upper')).not.toBeOnTheScreen();
});
