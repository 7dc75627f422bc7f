import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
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

test('hands a downloaded attachment to the system', async () => {
  await files.openAttachment(ATTACHMENT);

  const { uri, contentUri } = getDownload();
  const [openFile, ...expectedArguments] = Platform.select({
    ios: [shareAsync, uri],
    android: [
      startActivityAsync,
      'android.intent.action.VIEW',
      { data: contentUri, type: 'application/pdf', flags: 1 },
    ],
  });
  expect(openFile).toHaveBeenLastCalledWith(...expectedArguments);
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
