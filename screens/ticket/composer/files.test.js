import { act, screen, waitFor } from '@testing-library/react-native';

import { MAX_FILE_SIZE_BYTES } from '../../../constants/attachments';
import { createFakeServices } from '../../../dev/fakes';
import { endSession } from '../../../store/sessionStore';
import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import {
  createAttachment,
  createSentMessage,
  getInput,
  getSendButton,
  getSentBodies,
  holdResponse,
  pressControl,
  pressSend,
  renderTicketScreen,
  saveDraft,
  SEND_ROUTE,
  typeText,
  UPLOAD_ROUTE,
} from '../../../test/ticketScreen';

const PICKED_FILE = {
  uri: 'data:application/pdf;base64,JVBERi0=',
  name: 'invoice.pdf',
  mime: 'application/pdf',
  sizeBytes: 5,
};

async function renderWithFiles(pickedFiles = [PICKED_FILE], buttonName = 'Document') {
  const { services } = await renderTicketScreen();
  services.pickers.nextFiles = pickedFiles;
  await pressControl(buttonName);
  return services;
}

test.each(['Camera', 'Library', 'Document'])(
  'sends a file from %s without text',
  async (buttonName) => {
    await renderWithFiles([PICKED_FILE], buttonName);

    expect(await pressSend()).toMatchObject({ body: '', attachmentIds: ['attachment-1'] });
  },
);

test('uploads a non-ASCII name in a field of its own', async () => {
  await renderWithFiles([{ ...PICKED_FILE, name: 'Größe.pdf' }]);

  await waitFor(() =>
    expect(fakeApi.getRequests(UPLOAD_ROUTE)[0].body.getAll('name')).toEqual(['Größe.pdf']),
  );
});

test('shows the progress of an upload, and waits for it before Send', async () => {
  holdResponse(UPLOAD_ROUTE);
  await renderWithFiles();
  const progressBar = await screen.findByRole('progressbar', { name: 'Uploading invoice.pdf' });

  act(() => fakeApi.getRequests(UPLOAD_ROUTE)[0].onUploadProgress({ progress: 0.4 }));

  expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  expect(getSendButton()).toBeDisabled();
});

test('does not send a file that was removed during its upload', async () => {
  const respond = holdResponse(UPLOAD_ROUTE);
  await renderWithFiles();
  typeText('No file after all.');

  await pressControl('Remove invoice.pdf');
  await respond(createAttachment());

  expect(await pressSend()).toMatchObject({ attachmentIds: [] });
});

test.each([
  ['removed', () => pressControl('Remove invoice.pdf')],
  ['sent', () => pressSend()],
  ['left behind by a sign-out', () => act(async () => endSession('signed_out'))],
])('deletes the copy of a file that is %s', async (_, releaseFile) => {
  const { files } = await renderWithFiles();
  await waitFor(() => expect(files.listDraftFileIds()).toHaveLength(1));

  await releaseFile();

  await waitFor(() => expect(files.listDraftFileIds()).toEqual([]));
});

describe('a failed upload', () => {
  beforeEach(async () => {
    fakeApi.on(UPLOAD_ROUTE, createErrorResponse(500, 'internal_error'));
    saveDraft({ body: 'Here is the invoice.' });
    await renderWithFiles();
    await screen.findByRole('button', { name: 'Retry uploading invoice.pdf' });
  });

  test('keeps the draft', () => {
    expect(getInput()).toHaveDisplayValue('Here is the invoice.');
  });

  test('succeeds on Retry', async () => {
    fakeApi.on(UPLOAD_ROUTE, createAttachment());

    await pressControl('Retry uploading invoice.pdf');

    expect(screen.queryByText('Retry')).toBeNull();
    expect(await pressSend()).toMatchObject({ attachmentIds: ['attachment-1'] });
  });

  test('keeps the message from going out without the file', async () => {
    await pressControl('Send reply');

    expect(await screen.findByText(/a file didn’t upload/)).toBeOnTheScreen();
    expect(getSentBodies()).toEqual([]);
  });

  test('is no longer reported once the file is removed', async () => {
    await pressControl('Send reply');
    await screen.findByText(/a file didn’t upload/);

    await pressControl('Remove invoice.pdf');

    expect(screen.queryByText(/a file didn’t upload/)).toBeNull();
  });
});

test('uploads a file again if the server has deleted the upload of an old draft', async () => {
  const expiredUploadError = createErrorResponse(400, 'attachment_unavailable', {
    details: { attachmentIds: ['attachment-1'] },
  });
  fakeApi.on(SEND_ROUTE, ({ body }) =>
    body.attachmentIds.includes('attachment-1') ? expiredUploadError : createSentMessage(body),
  );
  fakeApi.on(UPLOAD_ROUTE, () =>
    createAttachment({ id: `attachment-${fakeApi.getRequests(UPLOAD_ROUTE).length}` }),
  );
  await renderWithFiles();

  await pressSend();

  expect(await screen.findByRole('button', { name: 'Open invoice.pdf' })).toBeOnTheScreen();
  expect(getSentBodies().map(({ attachmentIds }) => attachmentIds)).toEqual([
    ['attachment-1'],
    ['attachment-2'],
  ]);
});

test.each([
  [{ sizeBytes: MAX_FILE_SIZE_BYTES + 1 }, 'Files can be up to 20 MB.'],
  [{ sizeBytes: 0 }, 'The file is empty.'],
  [{ mime: 'application/zip' }, 'Only images, PDFs, Office documents and plain text are accepted.'],
])('refuses a file with %j before uploading it', async (fields, expectedMessage) => {
  await renderWithFiles([{ ...PICKED_FILE, ...fields }]);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(fakeApi.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('attaches ten files and refuses the eleventh', async () => {
  await renderWithFiles(Array(11).fill(PICKED_FILE));

  expect(await screen.findByText('A message can have up to 10 files.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('draft-file')).toHaveLength(10);
});

test('removes a file whose content the server refuses, and says why', async () => {
  fakeApi.on(UPLOAD_ROUTE, createErrorResponse(415, 'attachment_type_unsupported'));

  await renderWithFiles();

  expect(await screen.findByRole('alert')).toHaveTextContent(/invoice\.pdf.*Only images/s);
  expect(screen.queryByTestId('draft-file')).toBeNull();
});

test('explains a denied camera and links to the system settings', async () => {
  const { services } = await renderTicketScreen();
  services.pickers.deniedSources = ['camera'];

  await pressControl('Camera');
  await screen.findByText(/Camera access is off/);
  await pressControl('Open settings');

  expect(services.links.systemSettingsOpenCount).toBe(1);
});

test('recovers the photo of a camera under which Android ended the app', async () => {
  const services = createFakeServices();
  services.pickers.pendingPhotos = [{ ...PICKED_FILE, name: 'photo.jpg', mime: 'image/jpeg' }];
  saveDraft({ isPickerOpen: true });

  await renderTicketScreen({ services });

  expect(await screen.findByText('photo.jpg')).toBeOnTheScreen();
});
