import { useTranslation } from 'react-i18next';

import { useCurrentUserId } from '../../../hooks/useCurrentUser';
import NoteEntry from './NoteEntry';
import PropertyChangeEntry from './PropertyChangeEntry';
import PublicMessageEntry from './PublicMessageEntry';

export default function ThreadEntry({ message }) {
  const { t } = useTranslation('ticket');
  const authorName = useCurrentUserId() === message.authorId ? t('you') : message.authorName;

  if (message.kind === 'change') {
    return <PropertyChangeEntry message={message} />;
  }
  if (message.isInternal) {
    return <NoteEntry message={message} authorName={authorName} />;
  }
  return <PublicMessageEntry message={message} authorName={authorName} />;
}
