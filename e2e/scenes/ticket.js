import { openScreen, setAppState, setOffline } from '../support/app';
import { failRequests, holdRequests, interceptRequests, stubResponse } from '../support/network';
import {
  CHANGE,
  createAttachment,
  IMAGE_PATH,
  MESSAGES_PATH,
  QUESTION,
  REPLY,
  stubThread,
  TICKET_ID,
  TICKET_PATH,
} from '../support/sampleThread';
import { attachFiles, IMAGE_FILE, PDF_FILE } from '../support/ticketScreen';

const SCREENSHOT = createAttachment('card-activity.png', 'image/png');
const CLOSED_TICKET = { status: 'closed', priority: 'normal' };
const LONG_TICKET = {
  subject:
    'The nightly export to our accounting system stops halfway whenever an invoice has more than one tax rate, and the finance team cannot close the quarter until every missing line has been sent again',
  requester: {
    name: 'Maximiliane von Hohenberg-Lindqvist',
    email: 'maximiliane.von.hohenberg-lindqvist@accounting.brightline.example',
    organization: 'Brightline Studio International Holdings',
  },
  followUpOf: { id: 'closed-ticket', number: 3902 },
  tags: 'vip export accounting tax invoices enterprise regression quarter-end api csv emea escalated'.split(
    ' ',
  ),
};

async function closeTicket(context) {
  await stubThread(context, { ticket: CLOSED_TICKET });
  await setAppState(context.page, 'background');
  await setAppState(context.page, 'active');
}

/** `act` runs on the open ticket screen. It also gets `press(key)` and `type(text)`. */
function createScene(name, { prepare, act, isLoading, configureFakes, ...thread } = {}) {
  return {
    name,
    isLoading,
    configureFakes,
    async prepare(context) {
      await stubThread(context, thread);
      await prepare?.(context);
    },
    async show(context) {
      const { page, t } = context;
      await openScreen(page, 'Ticket', { ticketId: TICKET_ID });
      await act?.({
        ...context,
        press: (key, role = 'button') =>
          page.getByRole(role, { name: t(key), exact: true }).click(),
        type: (text) => page.getByTestId('composer').getByRole('textbox').fill(text),
      });
    },
  };
}

function createSendScene(name, handleSend) {
  return createScene(name, {
    prepare: ({ page }) =>
      interceptRequests(page, MESSAGES_PATH, (route) =>
        route.request().method() === 'POST' ? handleSend(route) : route.fallback(),
      ),
    async act({ type, press }) {
      await type('The refund should reach your card within 5 business days.');
      await press('ticket:composer.sendReply');
    },
  });
}

function createUploadScene(name, interceptUploads) {
  return createScene(name, {
    prepare: ({ page }) => interceptUploads(page, '/attachments'),
    async act({ page, t, type }) {
      await type('Here is the receipt for your refund.');
      await attachFiles(page, t('ticket:files.source.document'), [PDF_FILE, IMAGE_FILE]);
      await page.getByTestId('draft-file').nth(1).waitFor();
    },
  });
}

const openProperties = ({ press }) => press('ticket:properties.title');
const openNextStatus = ({ page, t }) =>
  page.getByRole('button', { name: t('ticket:composer.nextStatus.title') }).click();
const openImage = ({ page }) => page.getByRole('button', { name: SCREENSHOT.name }).click();

export default [
  createScene('thread'),
  createScene('unassigned', {
    ticket: {
      status: 'new',
      priority: 'normal',
      channel: 'web',
      assigneeId: null,
      assigneeName: null,
      slaDueAt: null,
    },
    messages: [{ body: QUESTION.body, isUnverified: true }],
  }),
  createScene('email-details', {
    messages: [
      { ...REPLY, minutesAgo: 24 * 60 },
      { body: 'I am out of the office until Monday.', isAutomatic: true, minutesAgo: 24 * 60 },
      {
        body: 'Thanks! Our records are at brightline.example.com/billing',
        quotedText: `On Tuesday, Priya Nair wrote:\n> ${REPLY.body}`,
        refusedFiles: [{ name: 'records.zip', code: 'attachment_type_unsupported' }],
      },
    ],
  }),
  createScene('delivery', {
    messages: [
      QUESTION,
      { ...REPLY, deliveryStatus: 'failed' },
      { ...REPLY, body: 'تم استرداد المبلغ، شكرًا لصبرك.', deliveryStatus: 'sending' },
    ],
  }),
  createScene('images', {
    messages: [
      { body: 'This is what my bank shows.', attachments: [SCREENSHOT] },
      {
        ...REPLY,
        body: '',
        attachments: [
          createAttachment('1.png', 'image/png'),
          createAttachment('2.png', 'image/png'),
          createAttachment('charges.csv', 'text/csv'),
        ],
      },
    ],
  }),
  createScene('image-viewer', { messages: [{ attachments: [SCREENSHOT] }], act: openImage }),
  createScene('image-viewer-error', {
    messages: [{ attachments: [SCREENSHOT] }],
    prepare: ({ page }) => failRequests(page, IMAGE_PATH),
    act: openImage,
  }),
  createScene('long-content', {
    ticket: LONG_TICKET,
    messages: [{ body: 'It happened again last night.' }],
  }),
  createScene('loading', {
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, MESSAGES_PATH),
  }),
  createScene('thread-error', { prepare: ({ page }) => failRequests(page, MESSAGES_PATH) }),
  createScene('not-found', {
    prepare: ({ page }) => failRequests(page, TICKET_PATH, 404, 'not_found'),
  }),
  createScene('offline', {
    async act({ page, type }) {
      await page.getByTestId('message-list').waitFor();
      await setOffline(page, true);
      await type('I will confirm as soon as the bank does.');
    },
  }),
  createScene('closed', {
    ticket: CLOSED_TICKET,
    messages: [
      QUESTION,
      REPLY,
      { ...CHANGE, authorName: '', changes: [{ field: 'status', value: 'closed' }] },
    ],
  }),
  createScene('closed-with-draft', {
    async act({ type, press, ...context }) {
      await type('One more thing: your next invoice will show the credit.');
      await closeTicket(context);
      await press('ticket:closed.draftTitle');
    },
  }),
  createScene('follow-up-with-draft', {
    async act({ type, press, ...context }) {
      await type('One more thing: your next invoice will show the credit.');
      await attachFiles(context.page, context.t('ticket:files.source.document'), [PDF_FILE]);
      await closeTicket(context);
      await press('ticket:closed.followUp');
    },
  }),
  createScene('macros', { act: ({ type }) => type('/th') }),
  createScene('queued-changes', {
    async act({ page, type }) {
      await type('/escalate');
      await page.getByRole('button', { name: '/escalate' }).click();
    },
  }),
  createScene('next-status', { act: openNextStatus }),
  createScene('next-status-queued', {
    async act({ type, press, ...context }) {
      await type('The refund is on its way.');
      await openNextStatus(context);
      await press('inbox:status.solved', 'radio');
    },
  }),
  createScene('mentions', {
    async act({ type, press }) {
      await press('inbox:audience.note', 'tab');
      await type('Can you check the retry, @');
    },
  }),
  createUploadScene('files', (page, path) => stubResponse(page, path, SCREENSHOT)),
  createUploadScene('uploading', holdRequests),
  createUploadScene('upload-failed', failRequests),
  createScene('file-refused', {
    act: ({ page, t }) =>
      attachFiles(page, t('ticket:files.source.document'), {
        ...PDF_FILE,
        name: 'logs.zip',
        mimeType: 'application/zip',
      }),
  }),
  createScene('camera-denied', {
    configureFakes: (fakes) => fakes.pickers.deniedSources.push('camera'),
    act: ({ press }) => press('ticket:files.source.camera'),
  }),
  createSendScene('sending', () => {}),
  createSendScene('send-unconfirmed', (route) => route.fulfill({ status: 504 })),
  createSendScene('unseen-message', (route) =>
    route.fulfill({ status: 409, json: { error: { code: 'unseen_messages' } } }),
  ),
  createScene('properties', {
    async act({ page, t, press }) {
      await openProperties({ press });
      await press('inbox:status.pending', 'radio');
      await page.getByRole('textbox', { name: t('inbox:fields.tags') }).fill('refund,');
    },
  }),
  createScene('properties-closed', { ticket: CLOSED_TICKET, act: openProperties }),
];
