import omit from 'lodash/omit';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import FieldError from '../../../components/FieldError';
import ComposerFrame from '../../../components/thread/ComposerFrame';
import ComposerInput from '../../../components/thread/ComposerInput';
import MacroList from '../../../components/thread/MacroList';
import SendButton from '../../../components/thread/SendButton';
import AudienceToggle from '../../../components/ticket/AudienceToggle';
import { MAX_BODY_LENGTH } from '../../../constants/tickets';
import { useComposerEditor } from '../../../hooks/useComposerEditor';
import { useDraft } from '../../../hooks/useDraft';
import { useDraftFiles } from '../../../hooks/useDraftFiles';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useIsUploading } from '../../../hooks/useIsUploading';
import { useMacros } from '../../../hooks/useMacros';
import { useSendMessage } from '../../../hooks/useSendMessage';
import { hasMessageContent, mergeTicketChanges, normalizeBody } from '../../../utils/drafts';
import ComposerToolbar from './ComposerToolbar';
import DraftFileList from './DraftFileList';
import FileErrorNotices from './FileErrorNotices';
import MentionList from './MentionList';
import NextStatusButton from './NextStatusButton';
import QueuedChanges from './QueuedChanges';
import SendErrorNotice from './SendErrorNotice';

/** `seenMessageId` is undefined until the thread has loaded. Nothing is sent before that. */
export default function Composer({ ticket, seenMessageId, onSent, onUnseenMessages }) {
  const { t } = useTranslation('ticket');
  const { draft, changeDraft } = useDraft(ticket.id);
  const editor = useComposerEditor({
    text: draft.body,
    onChangeText: (body) => changeDraft({ body }),
  });
  const macrosQuery = useMacros({ enabled: editor.macroSearch !== undefined });
  const { fileErrors, clearFileErrors, pickFiles, removeFile, uploadFile } = useDraftFiles(
    ticket.id,
  );
  const { sendDraft, isSending, sendError } = useSendMessage(ticket.id, {
    seenMessageId,
    onSent,
    onUnseenMessages,
  });
  const isOffline = useIsOffline();
  const isUploading = useIsUploading(draft.files);

  const { isInternal } = draft;
  const isTooLong = [...normalizeBody(draft.body)].length > MAX_BODY_LENGTH;
  const isSendable =
    hasMessageContent(draft) && !isTooLong && !isUploading && Boolean(seenMessageId);

  function applyMacro(macro) {
    editor.insertMacro(macro);
    changeDraft({ ticketChanges: mergeTicketChanges(draft.ticketChanges, macro.actions) });
  }

  function queueStatus(status) {
    const otherChanges = omit(draft.ticketChanges, 'status');
    changeDraft({ ticketChanges: status ? { ...otherChanges, status } : otherChanges });
  }

  function mentionMember(member) {
    editor.insertMention(member);
    changeDraft({ mentionedUserIds: union(draft.mentionedUserIds, [member.userId]) });
  }

  // The toggle must keep showing the audience of a message that is on its way.
  function changeAudience(isNote) {
    if (!isSending) {
      changeDraft({ isInternal: isNote });
    }
  }

  function submitDraft() {
    clearFileErrors();
    sendDraft();
  }

  return (
    <>
      <MacroList
        hasActionChips
        query={macrosQuery}
        searchText={editor.macroSearch}
        onSelect={applyMacro}
      />
      {isInternal && editor.mentionSearch !== undefined && (
        <MentionList searchText={editor.mentionSearch} onSelect={mentionMember} />
      )}
      <ComposerFrame isNote={isInternal} style={styles.frame}>
        <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false}>
          <SendErrorNotice error={sendError} onRetry={isSendable ? submitDraft : undefined} />
          <FileErrorNotices fileErrors={fileErrors} onDismiss={clearFileErrors} />
          <AudienceToggle
            isInternal={isInternal}
            onChange={changeAudience}
            recipientName={ticket.requester.name}
          />
          <ComposerInput
            label={isInternal ? t('composer.noteLabel') : t('composer.replyLabel')}
            placeholder={
              isInternal ? t('composer.notePlaceholder') : t('composer.replyPlaceholder')
            }
            {...editor.inputProps}
          />
          <FieldError
            message={isTooLong && t('common:validation.tooLong', { limit: MAX_BODY_LENGTH })}
          />
          <DraftFileList files={draft.files} onRemove={removeFile} onRetry={uploadFile} />
          <QueuedChanges
            changes={draft.ticketChanges}
            onChange={(ticketChanges) => changeDraft({ ticketChanges })}
          />
        </ScrollView>
        <ComposerToolbar
          isPickerOpen={draft.isPickerOpen}
          onPickFiles={pickFiles}
          onMacroPress={editor.toggleMacroList}
        >
          <NextStatusButton
            status={draft.ticketChanges.status}
            isDisabled={isSending}
            onChange={queueStatus}
          />
          <SendButton
            label={isInternal ? t('composer.sendNote') : t('composer.sendReply')}
            isLoading={isSending}
            isDisabled={!isSending && (!isSendable || isOffline)}
            onPress={submitDraft}
          />
        </ComposerToolbar>
      </ComposerFrame>
    </>
  );
}

const styles = StyleSheet.create({
  // Above the keyboard of a small phone the content scrolls, and Send stays visible.
  frame: { flexShrink: 1 },
});
