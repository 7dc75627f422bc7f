import { getDocumentAsync } from 'expo-document-picker';

import { ACCEPTED_MIME_TYPES, UNKNOWN_MIME_TYPE } from '../../constants/attachments';

async function openFileChooser(type) {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: true });
  return (assets ?? []).map(({ base64, name, mimeType, size }) => ({
    uri: base64,
    name,
    mime: mimeType || UNKNOWN_MIME_TYPE,
    sizeBytes: size,
  }));
}

/** Each picker resolves with `nextFiles` if it is set, and otherwise opens the browser's file chooser. */
export function createFakePickers() {
  async function pickFiles(source, type) {
    if (pickers.deniedSources.includes(source)) {
      throw Object.assign(new Error(`${source} permission is denied`), {
        code: 'permission_denied',
      });
    }
    const { nextFiles } = pickers;
    pickers.nextFiles = undefined;
    return nextFiles ?? openFileChooser(type);
  }

  const pickers = {
    /** Files whose `uri` is a base64 data URI. */
    nextFiles: undefined,
    pendingPhotos: [],
    deniedSources: [],
    takePhoto: () => pickFiles('camera', 'image/*'),
    pickPhotos: () => pickFiles('library', 'image/*'),
    pickDocuments: () => pickFiles('document', ACCEPTED_MIME_TYPES),
    getPendingPhotos: async () => pickers.pendingPhotos.splice(0),
  };
  return pickers;
}
