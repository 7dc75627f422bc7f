import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Attachment']} Attachment */

// The operation's x-timeout-seconds.
const UPLOAD_TIMEOUT_MS = 600_000;

/** @returns {Promise<Attachment>} */
export async function uploadAttachment({ name, part }, { signal, onProgress }) {
  const form = new FormData();
  // React Native percent-encodes the name of a file part, so the name is a field of its own.
  form.append('name', name);
  form.append('file', part);
  const { data } = await apiClient.post('/attachments', form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}

/** @returns {Promise<Attachment>} */
export async function getAttachment(attachmentId) {
  const { data } = await apiClient.get(`/attachments/${attachmentId}`);
  return data;
}
