import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../../components/FieldError';
import ComposerFrame from '../../../components/thread/ComposerFrame';
import ComposerInput from '../../../components/thread/ComposerInput';
import MacroButton from '../../../components/thread/MacroButton';
import MacroList from '../../../components/thread/MacroList';
import SendButton from '../../../components/thread/SendButton';
import { MAX_CHAT_MESSAGE_LENGTH } from '../../../constants/chats';
import { SPACING } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesProvider';
import { useChatOutbox } from '../../../hooks/useChatOutbox';
import { useComposerEditor } from '../../../hooks/useComposerEditor';
import { useDraft } from '../../../hooks/useDraft';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMacros } from '../../../hooks/useMacros';
import { useTypingReport } from '../../../hooks/useTypingReport';
import { normalizeBody } from '../../../utils/drafts';

export default function ChatComposer({ chatId, onSend }) {
  const { t } = useTranslation('chats');
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const macrosQuery = useMacros();
  const { sendMessage } = useChatOutbox();
  const reportTyping = useTypingReport(chatId);
  const { draft, changeDraft, discardDraft } = useDraft(chatId);
  const editor = useComposerEditor({ text: draft.body, onChangeText: changeText });
  const body = normalizeBody(draft.body);
  const isTooLong = [...body].length > MAX_CHAT_MESSAGE_LENGTH;

  function changeText(text) {
    changeDraft({ body: text });
    reportTyping();
  }

  function sendDraft() {
    sendMessage(chatId, body);
    discardDraft();
    // The message clears the visitor's indicator, so the next keystroke must not be throttled.
    reportTyping.cancel();
    haptics.playLightImpact();
    onSend();
  }

  return (
    <>
      <MacroList
        query={macrosQuery}
        searchText={editor.macroSearch}
        onSelect={editor.insertMacro}
      />
      <ComposerFrame>
        {isTooLong && (
          <FieldError
            message={t('common:validation.tooLong', { limit: MAX_CHAT_MESSAGE_LENGTH })}
          />
        )}
        <View style={styles.row}>
          <MacroButton onPress={editor.toggleMacroList} style={styles.macroButton} />
          <ComposerInput
            label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            style={styles.input}
            {...editor.inputProps}
          />
          <SendButton
            label={t('composer.send')}
            isDisabled={isOffline || isTooLong || body === ''}
            onPress={sendDraft}
          />
        </View>
      </ComposerFrame>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  macroButton: { marginStart: -SPACING.cardGap },
  input: { flex: 1, marginEnd: SPACING.sm },
});
