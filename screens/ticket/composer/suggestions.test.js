import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectDraftCount, useDraftStore } from '../../../store/draftStore';
import { USER } from '../../../test/account';
import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { createPage } from '../../../test/ticketFixtures';
import {
  getInput,
  getSendButton,
  pressControl,
  pressSend,
  renderTicketScreen,
  saveDraft,
  SEND_ROUTE,
  typeText,
} from '../../../test/ticketScreen';

const MACROS = [
  {
    id: 'macro-1',
    shortcut: 'refund',
    body: 'Refund issued.',
    actions: { groupId: 'group-1', addedTags: ['refund'] },
  },
  { id: 'macro-2', shortcut: 'thanks', body: 'Glad we could help!', actions: { status: 'solved' } },
];

beforeEach(async () => {
  fakeApi.on('GET /macros', createPage(MACROS));
  await renderTicketScreen();
});

describe('macros', () => {
  test('a partial shortcut lists its matches with a preview', async () => {
    typeText('Hi /TH');

    expect(await screen.findByText('Glad we could help!')).toBeOnTheScreen();
    expect(screen.queryByText('/refund')).toBeNull();
  });

  test('the Macros button lists all of them', async () => {
    typeText('Hi');

    await pressControl('Macros');

    expect(await screen.findAllByText(/^\/(refund|thanks)$/)).toHaveLength(2);
  });

  test('the body is inserted at the cursor', async () => {
    typeText('Hi Maya, /th Sam');
    fireEvent(getInput(), 'selectionChange', {
      nativeEvent: { selection: { start: 12, end: 12 } },
    });

    await pressControl(/\/thanks/);

    expect(getInput()).toHaveDisplayValue('Hi Maya, Glad we could help! Sam');
    expect(getInput()).toHaveProp('selection', { start: 28, end: 28 });
  });

  test('the changes of every macro are sent with the message', async () => {
    typeText('/re');
    await pressControl(/\/refund/);
    typeText('Refund issued. /th');
    await pressControl(/\/thanks/);

    expect(await pressSend()).toMatchObject({
      body: 'Refund issued. Glad we could help!',
      ticketChanges: { status: 'solved', groupId: 'group-1', addedTags: ['refund'] },
    });
  });

  test('a removed change is not sent', async () => {
    typeText('/re');
    await pressControl(/\/refund/);

    await pressControl('Remove Billing');

    expect((await pressSend()).ticketChanges).toEqual({ addedTags: ['refund'] });
  });

  test('a forbidden change keeps the text and the chips', async () => {
    fakeApi.on(SEND_ROUTE, createErrorResponse(403, 'reassign_forbidden'));
    typeText('/re');
    await pressControl(/\/refund/);

    await pressSend();

    expect(await screen.findByRole('alert')).toHaveTextContent(/admin/);
    expect(getInput()).toHaveDisplayValue('Refund issued.');
    expect(await screen.findByRole('button', { name: 'Remove Billing' })).toBeOnTheScreen();
  });

  test('an unknown shortcut is sent as plain text', async () => {
    typeText('/unknown');

    expect(await pressSend()).toMatchObject({ body: '/unknown' });
  });
});

describe('a lone trigger character', () => {
  test.each(['/', ' / ', '／', '@'])('"%s" cannot be sent', async (text) => {
    await act(async () => typeText(text));

    expect(getSendButton()).toBeDisabled();
  });

  test('is not a draft', async () => {
    await pressControl('Macros');
    await screen.findByText('/thanks');

    expect(selectDraftCount(useDraftStore.getState(), USER.id)).toBe(0);
  });

  test('is left out of a message with a file', async () => {
    const file = { id: 'file-1', name: 'invoice.pdf', mime: 'application/pdf', sizeBytes: 2000 };
    act(() => saveDraft({ files: [{ ...file, attachmentId: 'attachment-1' }] }));

    await pressControl('Macros');

    expect(await pressSend()).toMatchObject({ body: '', attachmentIds: ['attachment-1'] });
  });
});

describe('mentions', () => {
  test('a chosen teammate is named in the note and in the request', async () => {
    await pressControl('Note', 'tab');
    typeText('Please check @pri');

    await pressControl(/Priya Nair/);

    expect(await pressSend()).toMatchObject({
      body: 'Please check @Priya Nair',
      mentionedUserIds: ['user-2'],
    });
  });

  test('a note that names a removed teammate is sent without their id', async () => {
    await pressControl('Note', 'tab');
    typeText('@pri');
    await pressControl(/Priya Nair/);

    fakeApi.on('GET /members', createPage([]));

    expect(await pressSend()).toMatchObject({ body: '@Priya Nair', mentionedUserIds: [] });
  });

  test('a public reply has no teammate picker', () => {
    typeText('@');

    expect(screen.queryByLabelText('Teammates')).toBeNull();
  });
});
