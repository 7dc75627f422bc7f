import { uploadAttachment } from '../api/attachments';
import { useServices } from '../context/ServicesProvider';
import { setDraftAttachmentId } from '../store/draftStore';
import { removeUpload, setUpload, setUploadProgress } from '../store/uploadStore';

/** Returns a function that uploads the device's copy of a draft file and resolves with its attachment id. */
export function useUploadDraftFile(draftKey) {
  const { files } = useServices();

  return async (file) => {
    const abortController = new AbortController();
    setUpload(file.id, { progress: 0, abortController });
    setDraftAttachmentId(draftKey, file.id, undefined);
    try {
      const attachment = await uploadAttachment(
        { name: file.name, part: files.createUploadPart(file) },
        {
          signal: abortController.signal,
          onProgress: (progress) => setUploadProgress(file.id, progress),
        },
      );
      setDraftAttachmentId(draftKey, file.id, attachment.id);
      return attachment.id;
    } finally {
      removeUpload(file.id);
    }
  };
}
