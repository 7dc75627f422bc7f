import { ApiError } from '../api/ApiError';
import { useUploadDraftFile } from './useUploadDraftFile';

/**
 * Returns `sendWithFiles(files, sendRequest)`, which uploads those of a draft's `files` that the
 * server lacks and then resolves with `sendRequest(attachmentIds)`.
 */
export function useAttachmentRequest(draftKey) {
  const uploadDraftFile = useUploadDraftFile(draftKey);

  async function ensureUploaded(file, unavailableIds) {
    if (file.attachmentId && !unavailableIds.includes(file.attachmentId)) {
      return file;
    }
    try {
      return { ...file, attachmentId: await uploadDraftFile(file) };
    } catch (error) {
      throw new ApiError({
        code: 'upload_failed',
        message: `upload of draft file ${file.id} failed: ${error.message}`,
      });
    }
  }

  return async function sendWithFiles(files, sendRequest, unavailableIds = []) {
    const uploadedFiles = await Promise.all(
      files.map((file) => ensureUploaded(file, unavailableIds)),
    );
    try {
      return await sendRequest(uploadedFiles.map(({ attachmentId }) => attachmentId));
    } catch (error) {
      // The server deletes the uploads of an old draft. They are uploaded again, once.
      if (error.code === 'attachment_unavailable' && unavailableIds.length === 0) {
        return sendWithFiles(uploadedFiles, sendRequest, error.details.attachmentIds);
      }
      throw error;
    }
  };
}
