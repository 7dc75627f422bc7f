const KEY_PREFIX = 'fake-draft-file.';
// sessionStorage holds about 5 MB. A larger file stays in memory and does not survive a reload.
const MAX_STORED_LENGTH = 200_000;

/** Keeps draft files as data URIs. */
export function createFakeFiles() {
  const dataUris = new Map();

  const files = {
    openedAttachments: [],
    async saveDraftFile(fileId, dataUri) {
      dataUris.set(fileId, dataUri);
      if (dataUri.length <= MAX_STORED_LENGTH) {
        globalThis.sessionStorage?.setItem(KEY_PREFIX + fileId, dataUri);
      }
    },
    getDraftFileUri: (fileId) =>
      dataUris.get(fileId) ?? globalThis.sessionStorage?.getItem(KEY_PREFIX + fileId),
    listDraftFileIds: () => [...dataUris.keys()],
    deleteDraftFile(fileId) {
      dataUris.delete(fileId);
      globalThis.sessionStorage?.removeItem(KEY_PREFIX + fileId);
    },
    createUploadPart({ id, mime }) {
      const [, base64] = files.getDraftFileUri(id).split(',');
      return new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))], {
        type: mime,
      });
    },
    async openAttachment(attachment) {
      files.openedAttachments.push(attachment);
      globalThis.open?.(attachment.url, '_blank', 'noopener');
    },
    async deleteDownloads() {
      files.openedAttachments = [];
    },
  };
  return files;
}
