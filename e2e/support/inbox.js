import { randomUUID } from 'node:crypto';

const SWIPE_DISTANCE = 190;

export function addCustomer(api, fields) {
  return api.post('/customers', {
    name: 'Maya Okafor',
    email: 'maya@brightline.example',
    organization: 'Brightline Studio',
    phone: '+1 415 555 0142',
    ...fields,
  });
}

export function addTicket(api, requester, fields) {
  return api.post('/tickets', {
    requesterId: requester.id,
    subject: 'Charged twice for January',
    body: 'Maya called about a duplicate charge.',
    idempotencyKey: randomUUID(),
    ...fields,
  });
}

export function getTicketRows(page) {
  return page.getByTestId('ticket-row').filter({ visible: true });
}

export function scrollToEnd(list) {
  return list.evaluate((element) => {
    element.scrollTop = element.scrollHeight;
  });
}

/** Drags `row` from its end toward its start. */
export async function swipeRow(row) {
  const { mouse } = row.page();
  const { x, y, width, height } = await row.boundingBox();
  const isRTL = await row.evaluate((element) => getComputedStyle(element).direction === 'rtl');
  const endOffset = (isRTL ? -SWIPE_DISTANCE : SWIPE_DISTANCE) / 2;

  await mouse.move(x + width / 2 + endOffset, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 - endOffset, y + height / 2, { steps: 12 });
  await mouse.up();
}
