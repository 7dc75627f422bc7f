import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryView from '../../../components/QueryView';
import ReconnectingNotice from '../../../components/ReconnectingNotice';
import ThreadScreen from '../../../components/thread/ThreadScreen';
import ThreadSkeleton from '../../../components/thread/ThreadSkeleton';
import { useChatMessages } from '../../../hooks/useChatMessages';
import { useChat } from '../../../hooks/useChats';
import { useFormatters } from '../../../hooks/useFormatters';
import { useJoinDetails } from '../../../hooks/useJoinDetails';
import { isolateLtr } from '../../../utils/bidi';
import { getPagePath } from '../../../utils/chats';
import { useVisitorName } from '../useVisitorName';
import ChatActions from './ChatActions';
import ChatThread from './ChatThread';
import ConvertChatSheet from './ConvertChatSheet';
import EndChatSheet from './EndChatSheet';

export default function ChatScreen({ route }) {
  const { t } = useTranslation('chats');
  const { formatCountry } = useFormatters();
  const joinDetails = useJoinDetails();
  const { chatId } = route.params;
  const chatQuery = useChat(chatId);
  const { query: messagesQuery, messages } = useChatMessages(chatId);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const chat = chatQuery.data;
  const visitorName = useVisitorName(chat?.visitor);

  // An anonymous visitor's name already holds the country.
  function describeVisitor({ name, email, country, isPresent, pageUrl }) {
    return joinDetails([
      (name || email) && formatCountry(country),
      isPresent ? isolateLtr(getPagePath(pageUrl)) : t('visitor.left'),
    ]);
  }

  return (
    <ThreadScreen
      title={chat ? visitorName : t('thread.title')}
      titleDirection="content"
      subtitle={chat && describeVisitor(chat.visitor)}
      headerContent={
        chat && (
          <ChatActions
            chat={chat}
            onConvert={() => setOpenSheetName('convert')}
            onEnd={() => setOpenSheetName('end')}
          />
        )
      }
    >
      <ReconnectingNotice />
      <QueryView query={chat ? messagesQuery : chatQuery} skeleton={<ThreadSkeleton />}>
        {() => <ChatThread chat={chat} query={messagesQuery} messages={messages} />}
      </QueryView>
      {openSheetName === 'convert' && <ConvertChatSheet chat={chat} onClose={closeSheet} />}
      <EndChatSheet chatId={chatId} isOpen={openSheetName === 'end'} onClose={closeSheet} />
    </ThreadScreen>
  );
}
