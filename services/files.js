import { viewDocument } from '@react-native-documents/viewer';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

// expo-file-system leaves these characters unescaped, and Android's URI parser rejects them.
const INVALID_URI_CHARACTER_PATTERN = /[[\]|^]/g;

// The system can empty the cache directory, where the pickers leave their files. iOS moves the
// document directory on each update, so a draft stores a file's id and never its URI.
const getDraftDirectory = () => new Directory(Paths.document, 'draft-files');
const getDraftFile = (fileId) => new File(getDraftDirectory(), fileId);
const getDownloadDirectory = () => new Directory(Paths.cache, 'attachments');

function ensureDirectory(directory) {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function deleteEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

// A type without a viewer can still be saved or passed to another app.
function openFile({ uri }, mimeType) {
  return viewDocument({ uri, mimeType }).catch(() => shareAsync(uri, { mimeType }));
}

export const files = {
  async saveDraftFile(fileId, sourceUri) {
    await new File(sourceUri).move(new File(ensureDirectory(getDraftDirectory()), fileId));
  },
  getDraftFileUri: (fileId) => getDraftFile(fileId).uri,
  listDraftFileIds: () =>
    ensureDirectory(getDraftDirectory())
      .list()
      .map(({ name }) => name),
  deleteDraftFile: (fileId) => deleteEntry(getDraftFile(fileId)),

  /** Returns a draft file as a FormData value. */
  createUploadPart: ({ id, name, mime }) => ({ uri: getDraftFile(id).uri, name, type: mime }),

  /** Downloads an attachment and opens it in Quick Look on iOS, or in another app on Android. */
  async openAttachment({ id, url, name, mime }) {
    const directory = ensureDirectory(new Directory(getDownloadDirectory(), id));
    const destination = new File(directory, name.replace(INVALID_URI_CHARACTER_PATTERN, '_'));
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    await openFile(file, mime);
  },

  async deleteDownloads() {
    deleteEntry(getDownloadDirectory());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
