import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { MAX_FILE_COUNT } from '../constants/attachments';
import { useServices } from '../context/ServicesProvider';
import { getDraft, removeDraftFile, updateDraft } from '../store/draftStore';
import { findRefusalCode, isFileRefusal } from '../utils/attachments';
import { useDraftKey } from './useDraftKey';
import { useUploadDraftFile } from './useUploadDraftFile';

/**
 * @typedef {object} FileError Why files were not attached.
 * @property {string} code A refusal code of the server, "permission_denied" or "pick_failed".
 * @property {string} [name] The refused file.
 * @property {'camera' | 'library' | 'document'} [source]
 */

/** Picks, uploads and removes the files of a ticket's draft. */
export function useDraftFiles(ticketId) {
  const { files, pickers } = useServices();
  const draftKey = useDraftKey(ticketId);
  const uploadDraftFile = useUploadDraftFile(draftKey);
  const [fileErrors, setFileErrors] = useState([]);

  const getFileCount = () => getDraft(draftKey).files.length;
  const removeFile = (file) => removeDraftFile(draftKey, file.id);
  const addFileError = (fileError) => setFileErrors((errors) => [...errors, fileError]);

  // After any other failure the file stays in the draft without an attachment id, which shows Retry.
  async function uploadFile(file) {
    try {
      await uploadDraftFile(file);
    } catch (error) {
      if (isFileRefusal(error)) {
        removeFile(file);
        addFileError({ code: error.code, name: file.name });
      }
    }
  }

  async function addFile({ uri, name, mime, sizeBytes }) {
    const file = { id: randomUUID(), name, mime, sizeBytes };
    const refusalCode = findRefusalCode(file, getFileCount());
    if (refusalCode) {
      addFileError({ code: refusalCode, name });
      return;
    }
    await files.saveDraftFile(file.id, uri);
    updateDraft(draftKey, (draft) => ({ files: [...draft.files, file] }));
    uploadFile(file);
  }

  const pickersBySource = {
    camera: () => pickers.takePhoto(),
    library: () => pickers.pickPhotos(MAX_FILE_COUNT - getFileCount()),
    document: () => pickers.pickDocuments(),
    pending: () => pickers.getPendingPhotos(),
  };

  const { mutate: addFilesFromSource } = useMutation({
    onMutate: () => updateDraft(draftKey, { isPickerOpen: true }),
    async mutationFn(source) {
      for (const pickedFile of await pickersBySource[source]()) {
        await addFile(pickedFile);
      }
    },
    onError: ({ code }, source) =>
      addFileError({ code: code === 'permission_denied' ? code : 'pick_failed', source }),
    onSettled: () => updateDraft(draftKey, { isPickerOpen: false }),
  });

  function pickFiles(source) {
    const isFull = getFileCount() >= MAX_FILE_COUNT;
    setFileErrors(isFull ? [{ code: 'too_many_attachments' }] : []);
    if (!isFull) {
      addFilesFromSource(source);
    }
  }

  useEffect(() => {
    if (getDraft(draftKey).isPickerOpen) {
      addFilesFromSource('pending');
    }
  }, [draftKey, addFilesFromSource]);

  return {
    fileErrors,
    clearFileErrors: () => setFileErrors([]),
    pickFiles,
    removeFile,
    uploadFile,
  };
}
