import NotificationSettingsScreen from './NotificationSettingsScreen';

export const notificationSettingsRoutes = [
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
