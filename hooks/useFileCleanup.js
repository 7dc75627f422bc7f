import difference from 'lodash/difference';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import { selectDraftFileIds, useDraftStore } from '../store/draftStore';
import { addSessionEndListener } from '../store/sessionStore';
import { abortUpload } from '../store/uploadStore';

/** Deletes the files on this device that no draft or session needs. */
export function useFileCleanup() {
  const { files } = useServices();

  useEffect(() => {
    function deleteUnusedFiles(fileIds) {
      difference(fileIds, selectDraftFileIds(useDraftStore.getState())).forEach((fileId) => {
        abortUpload(fileId);
        files.deleteDraftFile(fileId);
      });
    }

    deleteUnusedFiles(files.listDraftFileIds());
    return useDraftStore.subscribe((state, previousState) =>
      deleteUnusedFiles(selectDraftFileIds(previousState)),
    );
  }, [files]);

  useEffect(() => addSessionEndListener(() => files.deleteDownloads()), [files]);
}
