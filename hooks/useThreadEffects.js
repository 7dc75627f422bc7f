import difference from 'lodash/difference';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import { selectDraftFileIds, useDraftStore } from '../store/draftStore';
import { addSessionEndListener } from '../store/sessionStore';
import { abortUpload } from '../store/uploadStore';
import { useSettleDraft } from './useSettleDraft';
import { useSocketEvent } from './useSocketEvent';
import { useThreadCache } from './useThreadCache';

/** Applies new messages to threads and drafts, and deletes the files that no draft or session needs. */
export function useThreadEffects() {
  const { files } = useServices();
  const threadCache = useThreadCache();
  const settleDraft = useSettleDraft();

  useSocketEvent('ticket:message', (message) => {
    settleDraft(message);
    threadCache.upsertMessage(message);
  });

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
