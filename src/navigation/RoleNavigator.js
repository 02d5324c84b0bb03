import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import { TabBar } from '../components';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useRefusedEditToast } from '../screens/settings/useRefusedEditToast';
import { selectFailedItems } from '../store/syncSlice';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const TAB_OPTIONS = { headerShown: false };

const renderTabBar = props => <TabBar {...props} />;

function RoleTabs({ tabs }) {
  const failedItemCount = useSelector(state => selectFailedItems(state).length);
  useRefusedEditToast();
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      {tabs.map(({ name, icon, getComponent }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ tabBarIconName: icon }}
        />
      ))}
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={{
          tabBarIconName: 'cog-outline',
          tabBarBadge: failedItemCount || undefined,
        }}
      />
    </Tab.Navigator>
  );
}

/**
 * A role's `routes.tabs` and Settings, under a stack of its `routes.screens` by name. A screen is
 * given as a getter, so that Metro's inline requires evaluate its modules only when it opens.
 */
export function RoleNavigator({ routes }) {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs">
        {() => <RoleTabs tabs={routes.tabs} />}
      </Stack.Screen>
      {Object.entries(routes.screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
