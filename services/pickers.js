import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { ACCEPTED_MIME_TYPES, UNKNOWN_MIME_TYPE } from '../constants/attachments';

/** @typedef {{uri: string, name: string, mime: string, sizeBytes: number}} PickedFile */

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const JPEG_QUALITY = 0.85;

// Encoding again applies the EXIF rotation and drops the location. Many mail programs cannot show HEIC.
async function convertToJpeg({ uri, name }) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri: jpeg.uri, name: `${name.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg' };
}

// The pickers can omit the name, type and size, or report those of the original.
async function convertAsset({ uri, name, fileName, mimeType }) {
  const source = new File(uri);
  const original = {
    uri,
    name: name ?? fileName ?? source.name,
    mime: mimeType || source.type || UNKNOWN_MIME_TYPE,
  };
  const file = PHOTO_MIME_TYPES.includes(original.mime) ? await convertToJpeg(original) : original;
  return { ...file, sizeBytes: new File(file.uri).size };
}

async function convertResult(result) {
  const pickedFiles = [];
  // One at a time, because a decoded photo can take 200 MB.
  for (const asset of result?.assets ?? []) {
    pickedFiles.push(await convertAsset(asset));
  }
  return pickedFiles;
}

/** Each function resolves with PickedFile[], which is empty if the user cancels. */
export const pickers = {
  /** Rejects with the code "permission_denied" without camera access. */
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      throw Object.assign(new Error('camera permission is denied'), { code: 'permission_denied' });
    }
    return convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  /** The system's photo picker needs no permission. */
  async pickPhotos(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit,
      preferredAssetRepresentationMode: 'compatible',
    });
    return convertResult(result);
  },

  async pickDocuments() {
    return convertResult(
      await DocumentPicker.getDocumentAsync({ type: ACCEPTED_MIME_TYPES, multiple: true }),
    );
  },

  /** The photos of a picker that was open when Android ended the app. */
  async getPendingPhotos() {
    return convertResult(await ImagePicker.getPendingResultAsync());
  },
};
