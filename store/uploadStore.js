import omit from 'lodash/omit';
import { create } from 'zustand';

/** The running uploads by draft file id. They outlive the ticket screen, but not the app. */
export const useUploadStore = create(() => ({
  /** @type {Record<string, {progress: number, abortController: AbortController}>} */
  uploads: {},
}));

export function setUpload(fileId, upload) {
  useUploadStore.setState(({ uploads }) => ({ uploads: { ...uploads, [fileId]: upload } }));
}

/** Ignores a throttled progress event that arrives after its upload ended. */
export function setUploadProgress(fileId, progress) {
  const upload = useUploadStore.getState().uploads[fileId];
  if (upload) {
    setUpload(fileId, { ...upload, progress });
  }
}

export function abortUpload(fileId) {
  useUploadStore.getState().uploads[fileId]?.abortController.abort();
}

export function removeUpload(fileId) {
  useUploadStore.setState(({ uploads }) => ({ uploads: omit(uploads, fileId) }));
}
