import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../../test/render';
import TagsField from './TagsField';

async function typeTags(initialTags, text) {
  const onChange = jest.fn();
  function ControlledField() {
    const [tags, setTags] = useState(initialTags);
    return (
      <TagsField
        value={tags}
        suggestions={['refund']}
        onChange={onChange.mockImplementation(setTags)}
      />
    );
  }
  renderWithProviders(<ControlledField />);
  fireEvent.changeText(await screen.findByLabelText('Tags'), text);
  return onChange;
}

test.each([
  ['Tax', ['vip', 'tax']],
  [' #Tax ,  late   fee،bug', ['vip', 'tax', 'late fee', 'bug']],
  ['VIP', ['vip']],
])('typing "%s" gives %j', async (text, expectedTags) => {
  expect(await typeTags(['vip'], text)).toHaveBeenLastCalledWith(expectedTags);
});

test('a suggestion replaces the typed prefix', async () => {
  const onChange = await typeTags([], 'ref');

  fireEvent.press(screen.getByRole('button', { name: 'refund' }));

  expect(onChange).toHaveBeenLastCalledWith(['refund']);
});

test('removing a tag keeps the one being typed', async () => {
  const onChange = await typeTags(['vip'], 'tax');

  fireEvent.press(screen.getByRole('button', { name: 'Remove vip' }));

  expect(onChange).toHaveBeenLastCalledWith(['tax']);
});

test('refuses a 21st tag', async () => {
  const onChange = await typeTags(
    Array.from({ length: 20 }, (_, index) => `tag-${index}`),
    'extra',
  );

  expect(screen.getByText(/The tag limit is 20/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
