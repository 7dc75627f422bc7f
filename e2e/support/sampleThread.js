import { SERVER_URL } from './environment';
import { interceptRequests, stubResponse } from './network';

// The API cannot produce every state on demand, such as a closed ticket or yesterday's message.

export const TICKET_ID = '00000000-0000-4000-8000-000000004821';
export const TICKET_PATH = `/tickets/${TICKET_ID}`;
export const MESSAGES_PATH = `${TICKET_PATH}/messages`;
export const IMAGE_PATH = '/attachments/sample/content';

const STATEMENT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="520" font-family="sans-serif">
  <rect width="800" height="520" fill="#eef0ff"/><rect width="800" height="130" fill="#4338ca"/>
  <text x="60" y="82" font-size="42" font-weight="700" fill="#fff">Card activity</text>
  <g fill="#fff"><rect x="40" y="170" width="720" height="135" rx="24"/><rect x="40" y="335" width="720" height="135" rx="24"/></g>
  <g font-size="38" fill="#1e1b4b"><text x="75" y="250">Northwind, Jan 4</text><text x="575" y="250">-$49.00</text>
  <text x="75" y="415">Northwind, Jan 4</text><text x="575" y="415">-$49.00</text></g></svg>`;

const getTimeFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

export function createAttachment(name, mime) {
  const url = SERVER_URL + IMAGE_PATH;
  return { id: name, name, mime, sizeBytes: 184_000, url, thumbnailUrl: url };
}

const COLLEAGUE = { authorType: 'agent', authorName: 'Priya Nair' };

export const QUESTION = {
  body: 'Hi, I see two charges of $49 on my card this month. Could you take a look?',
  attachments: [createAttachment('statement.pdf', 'application/pdf')],
};
export const NOTE = {
  ...COLLEAGUE,
  isInternal: true,
  body: '@Sam the second charge was a retry. Safe to refund.',
  mentions: [{ start: 0, end: 4 }],
};
export const CHANGE = {
  ...COLLEAGUE,
  kind: 'change',
  changes: [{ field: 'priority', value: 'urgent' }],
};
export const REPLY = {
  ...COLLEAGUE,
  body: 'Sorry about that, Maya. I have refunded the duplicate charge.',
  deliveryStatus: 'sent',
};

function createMessage({ minutesAgo = 20, ...fields }, index) {
  return {
    id: `message-${index}`,
    ticketId: TICKET_ID,
    kind: 'message',
    authorType: 'customer',
    authorId: 'another-person',
    authorName: 'Maya Okafor',
    body: '',
    isInternal: false,
    attachments: [],
    createdAt: getTimeFromNow(index * 3 - minutesAgo),
    ...fields,
  };
}

function createTicket(user, fields) {
  return {
    id: TICKET_ID,
    number: 4821,
    subject: 'Charged twice for January',
    status: 'open',
    priority: 'urgent',
    channel: 'email',
    groupId: null,
    groupName: null,
    assigneeId: user.id,
    assigneeName: user.displayName,
    requester: {
      name: 'Maya Okafor',
      email: 'maya@brightline.example',
      organization: 'Brightline Studio',
    },
    tags: ['vip'],
    slaDueAt: getTimeFromNow(19),
    isUnread: false,
    ...fields,
  };
}

/** Serves the ticket TICKET_ID. `messages` are oldest first. */
export async function stubThread(
  { page, user, api },
  { ticket, messages = [QUESTION, NOTE, CHANGE, REPLY] },
) {
  const [group] = (await api.get('/groups')).items;
  await stubResponse(
    page,
    TICKET_PATH,
    createTicket(user, { groupId: group.id, groupName: group.name, ...ticket }),
  );
  await stubResponse(page, MESSAGES_PATH, {
    items: messages.map(createMessage).reverse(),
    nextCursor: null,
  });
  await interceptRequests(page, IMAGE_PATH, (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: STATEMENT_SVG }),
  );
}
