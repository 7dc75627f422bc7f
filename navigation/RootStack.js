import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { authRoutes } from '../screens/auth/routes';
import { calendarRoutes } from '../screens/calendar/routes';
import { chatRoutes } from '../screens/chats/routes';
import { customerRoutes } from '../screens/customers/routes';
import { inboxRoutes } from '../screens/inbox/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { notificationSettingsRoutes } from '../screens/settings/notifications/routes';
import { settingsRoutes, workspacePickerRoute } from '../screens/settings/routes';
import { securityRoutes } from '../screens/settings/security/routes';
import { ticketRoutes } from '../screens/ticket/routes';
import { useSessionStore } from '../store/sessionStore';
import { useWorkspaceStore } from '../store/workspaceStore';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const workspaceRoutes = [
  { name: 'Tabs', component: TabNavigator },
  ...inboxRoutes,
  ...ticketRoutes,
  ...chatRoutes,
  ...calendarRoutes,
  ...customerRoutes,
  ...notificationRoutes,
  ...settingsRoutes,
  ...notificationSettingsRoutes,
  ...securityRoutes,
];

function getRoutes(userId, workspaceId) {
  if (!userId) {
    return authRoutes;
  }
  return workspaceId ? workspaceRoutes : [workspacePickerRoute];
}

export default function RootStack() {
  const userId = useSessionStore((state) => state.userId);
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);

  // A new navigationKey closes every screen of the previous workspace.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={`${userId}/${workspaceId}`}>
        {getRoutes(userId, workspaceId).map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
