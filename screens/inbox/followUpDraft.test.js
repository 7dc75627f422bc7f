import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes';
import { getDraft } from '../../store/draftStore';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/forms';
import { getCurrentRoute, renderScreen } from '../../test/render';
import { createTicket, serveDirectory } from '../../test/ticketFixtures';
import { createAttachment, DRAFT_KEY, saveDraft, UPLOAD_ROUTE } from '../../test/ticketScreen';
import { EMPTY_DRAFT } from '../../utils/drafts';
import NewTicketScreen from './NewTicketScreen';

const CREATE_ROUTE = 'POST /tickets';
const FILE = { id: 'file-1', name: 'invoice.pdf', mime: 'application/pdf', sizeBytes: 2000 };
const UPLOADED_FILE = { ...FILE, attachmentId: 'earlier-upload' };

async function renderFollowUp(draft) {
  const services = createFakeServices();
  await services.files.saveDraftFile(FILE.id, 'data:application/pdf;base64,JVBERg==');
  saveDraft(draft);
  renderScreen(NewTicketScreen, { services, params: { followUpTicketId: 'ticket-1' } });
  await screen.findByText('Sam Rivera (you)');
}

async function createFollowUp() {
  await pressButton('Create ticket');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Ticket'));
  return fakeApi.getRequests(CREATE_ROUTE).at(-1).body;
}

beforeEach(() => {
  serveDirectory();
  fakeApi.on('GET /tickets/ticket-1', createTicket({ status: 'closed' }));
  fakeApi.on(CREATE_ROUTE, createTicket({ id: 'created' }));
  fakeApi.on(UPLOAD_ROUTE, createAttachment({ id: 'new-upload' }));
});

test.each([true, false])('sends the text of a draft with isInternal %s', async (isInternal) => {
  await renderFollowUp({ body: 'One more thing.', isInternal });

  expect(await createFollowUp()).toMatchObject({ body: 'One more thing.', isInternal });
});

test('starts as a note without a draft', async () => {
  await renderFollowUp(EMPTY_DRAFT);

  expect(screen.getByRole('tab', { name: 'Note' })).toBeSelected();
});

test('sends a draft that has a file and no text', async () => {
  await renderFollowUp({ files: [UPLOADED_FILE] });

  expect(await createFollowUp()).toMatchObject({ body: '', attachmentIds: ['earlier-upload'] });
});

test('first uploads a file whose upload had failed', async () => {
  await renderFollowUp({ files: [FILE] });

  expect(await createFollowUp()).toMatchObject({ attachmentIds: ['new-upload'] });
});

test('uploads a file again that the server has deleted', async () => {
  const refusal = createErrorResponse(409, 'attachment_unavailable', {
    details: { attachmentIds: ['earlier-upload'] },
  });
  fakeApi.on(
    CREATE_ROUTE,
    jest.fn(() => createTicket({ id: 'created' })).mockReturnValueOnce(refusal),
  );
  await renderFollowUp({ files: [UPLOADED_FILE] });

  expect(await createFollowUp()).toMatchObject({ attachmentIds: ['new-upload'] });
});

test('does not send a removed file', async () => {
  await renderFollowUp({ body: 'One more thing.', files: [UPLOADED_FILE] });

  await pressButton('Remove invoice.pdf');

  expect(await createFollowUp()).toMatchObject({ attachmentIds: [] });
});

describe('the draft of the closed ticket', () => {
  const draft = { body: 'One more thing.', files: [UPLOADED_FILE] };

  beforeEach(() => renderFollowUp(draft));

  test('is removed once the follow-up is created', async () => {
    await createFollowUp();

    expect(getDraft(DRAFT_KEY)).toEqual(EMPTY_DRAFT);
  });

  test('is kept if the creation fails', async () => {
    fakeApi.on(CREATE_ROUTE, createErrorResponse(500, 'internal_error'));

    await pressButton('Create ticket');

    await screen.findByText(/ran into a problem/);
    expect(getDraft(DRAFT_KEY)).toMatchObject(draft);
  });

  test('is kept if the form is discarded', async () => {
    await fillField('First message', 'Another thing.');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(getDraft(DRAFT_KEY)).toMatchObject(draft);
  });
});
