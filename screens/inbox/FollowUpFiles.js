import { useDraftFiles } from '../../hooks/useDraftFiles';
import DraftFileList from '../ticket/composer/DraftFileList';
import FileErrorNotices from '../ticket/composer/FileErrorNotices';

/** The `files` that a follow-up takes from the draft of its closed ticket. */
export default function FollowUpFiles({ closedTicketId, files }) {
  const { fileErrors, clearFileErrors, removeFile, uploadFile } = useDraftFiles(closedTicketId);

  return (
    <>
      <FileErrorNotices fileErrors={fileErrors} onDismiss={clearFileErrors} />
      <DraftFileList files={files} onRemove={removeFile} onRetry={uploadFile} />
    </>
  );
}
