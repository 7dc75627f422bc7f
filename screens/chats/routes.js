import ChatRoutingScreen from './routing/ChatRoutingScreen';
import ChatScreen from './thread/ChatScreen';

export const chatRoutes = [
  { name: 'Chat', component: ChatScreen, getId: ({ params }) => params.chatId },
  { name: 'ChatRouting', component: ChatRoutingScreen },
];
