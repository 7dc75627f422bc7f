import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { Profiler } from 'react';

import { renderWithProviders } from '../test/render';
import OptionSheet from './OptionSheet';
import PortalHost from './PortalHost';

const OPTIONS = times(11, (index) => ({ value: index, label: `Group ${index}` }));

async function renderSheet() {
  const onCommit = jest.fn();
  renderWithProviders(
    <Profiler id="sheet" onRender={onCommit}>
      <PortalHost>
        <OptionSheet isOpen title="Group" options={OPTIONS} />
      </PortalHost>
    </Profiler>,
  );
  const searchField = await screen.findByRole('searchbox');
  onCommit.mockClear();
  return { searchField, onCommit };
}

test('lists only the options that match the search text', async () => {
  const { searchField } = await renderSheet();

  fireEvent.changeText(searchField, '7');

  expect(screen.getByRole('radio')).toHaveTextContent('Group 7');
});

test('applies a keystroke in one commit, so that IME composition continues', async () => {
  const { searchField, onCommit } = await renderSheet();

  fireEvent.changeText(searchField, '7');

  expect(onCommit).toHaveBeenCalledTimes(1);
});
