import { viewDocument } from '@react-native-documents/viewer';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn(async () => null) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ATTACHMENT = {
  id: 'attachment-1',
  url: 'https://support.covedesk.test/signed',
  name: 'Größe #2.pdf',
  mime: 'application/pdf',
};

const getDownload = () => new File(Paths.cache, 'attachments', ATTACHMENT.id, ATTACHMENT.name);

async function savePickedFile(fileId) {
  const pickedFile = new File(Paths.cache, 'picked.txt');
  pickedFile.create();
  pickedFile.write('content');
  await files.saveDraftFile(fileId, pickedFile.uri);
}

beforeEach(() => shareAsync.mockClear());
afterEach(() => files.listDraftFileIds().forEach(files.deleteDraftFile));

test('keeps a draft file outside the cache directory', async () => {
  await savePickedFile('file-1');

  const uri = files.getDraftFileUri('file-1');
  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).text()).toBe('content');
});

test('deletes only the given draft file', async () => {
  await savePickedFile('file-1');
  await savePickedFile('file-2');

  files.deleteDraftFile('file-1');

  expect(files.listDraftFileIds()).toEqual(['file-2']);
});

test('describes an upload part as React Native expects it', () => {
  const part = files.createUploadPart({ id: 'file-1', name: 'notes.txt', mime: 'text/plain' });

  expect(part).toEqual({
    uri: files.getDraftFileUri('file-1'),
    name: 'notes.txt',
    type: 'text/plain',
  });
});

test("opens a downloaded attachment in the system's viewer", async () => {
  await files.openAttachment(ATTACHMENT);

  expect(viewDocument).toHaveBeenLastCalledWith({
    uri: getDownload().uri,
    mimeType: 'application/pdf',
  });
  expect(shareAsync).not.toHaveBeenCalled();
});

test('offers the share sheet for a type that no viewer opens', async () => {
  viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await files.openAttachment(ATTACHMENT);

  expect(shareAsync).toHaveBeenLastCalledWith(getDownload().uri, { mimeType: 'application/pdf' });
});

test('deletes downloaded documents and cached images', async () => {
  await files.openAttachment(ATTACHMENT);
  expect(getDownload().exists).toBe(true);

  await files.deleteDownloads();

  expect(getDownload().exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('replaces the characters of a file name that Android rejects in a URI', async () => {
  await files.openAttachment({ ...ATTACHMENT, name: 'invoice[1].pdf' });

  expect(new File(Paths.cache, 'attachments', ATTACHMENT.id, 'invoice_1_.pdf').exists).toBe(true);
});
