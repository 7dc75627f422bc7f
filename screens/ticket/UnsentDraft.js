import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import Row from '../../components/Row';
import MessageText from '../../components/thread/MessageText';
import { useDraft } from '../../hooks/useDraft';
import { showSuccessToast } from '../../utils/toast';
import FileIcon from './FileIcon';

/** The draft of a ticket that closed before it was sent. */
export default function UnsentDraft({ ticketId }) {
  const { t } = useTranslation('ticket');
  const { draft, discardDraft } = useDraft(ticketId);
  const [isOpen, setIsOpen] = useState(false);
  const title = draft.isInternal ? t('closed.noteDraftTitle') : t('closed.draftTitle');

  async function copyBody() {
    await Clipboard.setStringAsync(draft.body);
    setIsOpen(false);
    showSuccessToast(t('closed.draftCopied'));
  }

  const actions = (
    <>
      {Boolean(draft.body) && (
        <Button icon="copy-outline" label={t('closed.copyDraft')} onPress={copyBody} />
      )}
      <Button variant="danger" label={t('closed.discardDraft')} onPress={discardDraft} />
    </>
  );

  return (
    <>
      <Row icon="create-outline" tone="amber" title={title} onPress={() => setIsOpen(true)} />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} footer={actions}>
        <MessageText body={draft.body} />
        {draft.files.map((file) => (
          <Row
            key={file.id}
            leading={<FileIcon file={file} />}
            title={file.name}
            titleDirection="content"
          />
        ))}
      </BottomSheet>
    </>
  );
}
