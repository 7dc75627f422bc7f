import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './TabBar';
import { TABS } from './tabs';
import { useRequestedScreen } from './useScreenRequest';

const Tab = createBottomTabNavigator();

export default function TabNavigator({ navigation }) {
  useRequestedScreen(navigation);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
