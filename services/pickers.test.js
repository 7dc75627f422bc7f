import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

test('converts a HEIC photo to JPEG and reports the converted size', async () => {
  const image = {
    saveAsync: async ({ format }) => ({ uri: writeCacheFile(`converted.${format}`, '1234') }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => image,
    release: jest.fn(),
  });
  const asset = {
    uri: writeCacheFile('a.heic', '12'),
    fileName: 'IMG_0042.HEIC',
    mimeType: 'image/heic',
    fileSize: 2,
  };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  expect(await pickers.pickPhotos(10)).toEqual([
    {
      uri: expect.stringMatching(/converted\.jpeg$/),
      name: 'IMG_0042.jpg',
      mime: 'image/jpeg',
      sizeBytes: 4,
    },
  ]);
});

test('reads the name and size that the camera omits from the file', async () => {
  const uri = writeCacheFile('capture.png', '123');
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri, fileName: null, mimeType: 'image/png' }],
  });

  expect(await pickers.takePhoto()).toEqual([
    { uri, name: 'capture.png', mime: 'image/png', sizeBytes: 3 },
  ]);
});

test('rejects with permission_denied without camera access', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'permission_denied' });
});

test('limits the photo selection', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await pickers.pickPhotos(3);

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

test('resolves with no file after a cancellation', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocuments()).toEqual([]);
});

test('gives a document of unknown type the MIME type that an Android upload needs', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    assets: [{ uri: writeCacheFile('copy', 'text'), name: 'server.log' }],
  });

  expect(await pickers.pickDocuments()).toMatchObject([
    { name: 'server.log', mime: 'application/octet-stream' },
  ]);
});

test.each([null, { code: 'ERR_PICKER', message: 'failed' }])(
  'recovers no photo from the pending result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await pickers.getPendingPhotos()).toEqual([]);
  },
);
