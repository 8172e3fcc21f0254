import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TAB_ROUTES } from './routes';
import { SessionEffects } from './SessionEffects';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

/** The root of the stack, so it stays mounted for as long as the app runs. */
export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {TAB_ROUTES.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <SessionEffects />
    </>
  );
}
