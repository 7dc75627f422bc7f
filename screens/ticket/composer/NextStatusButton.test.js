import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import {
  holdResponse,
  pressControl,
  pressSend,
  renderTicketScreen,
  saveDraft,
  SEND_ROUTE,
  UPDATE_ROUTE,
} from '../../../test/ticketScreen';

function renderDraft(ticketChanges) {
  saveDraft({ body: 'Refund issued.', ticketChanges });
  return renderTicketScreen();
}

async function chooseStatus(name) {
  await pressControl(/^Next status/);
  await pressControl(name, 'radio');
}

test('sends the reply and the chosen status in one request', async () => {
  await renderDraft({});

  await chooseStatus('Solved');

  expect(await pressSend()).toMatchObject({
    body: 'Refund issued.',
    ticketChanges: { status: 'solved' },
  });
  expect(fakeApi.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test.each([
  ['Pending', { status: 'pending', priority: 'low' }],
  ['No change', { priority: 'low' }],
])('%s replaces only the queued status', async (name, expectedChanges) => {
  await renderDraft({ status: 'solved', priority: 'low' });

  await chooseStatus(name);

  expect((await pressSend()).ticketChanges).toEqual(expectedChanges);
});

test('queues no status after the message is sent', async () => {
  await renderDraft({ status: 'solved' });
  expect(screen.getByRole('button', { name: /^Next status.*Solved/ })).toBeOnTheScreen();

  await pressSend();

  expect(await screen.findByRole('button', { name: /^Next status.*No change/ })).toBeOnTheScreen();
});

test('is disabled while the message is being sent', async () => {
  holdResponse(SEND_ROUTE);
  await renderDraft({});

  await pressSend();

  expect(
    await screen.findByRole('button', { name: /^Next status/, disabled: true }),
  ).toBeOnTheScreen();
});
