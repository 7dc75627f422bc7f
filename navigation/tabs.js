import CalendarScreen from '../screens/calendar/CalendarScreen';
import ChatsScreen from '../screens/chats/ChatsScreen';
import CustomersScreen from '../screens/customers/CustomersScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';

export const TABS = [
  { name: 'Inbox', component: InboxScreen, icon: 'file-tray-full', labelKey: 'tabs.inbox' },
  { name: 'Chats', component: ChatsScreen, icon: 'chatbubbles', labelKey: 'tabs.chats' },
  { name: 'Calendar', component: CalendarScreen, icon: 'calendar', labelKey: 'tabs.calendar' },
  { name: 'Customers', component: CustomersScreen, icon: 'people', labelKey: 'tabs.customers' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings', labelKey: 'tabs.settings' },
];
