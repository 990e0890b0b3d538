import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { listPermittedRoutes } from './routes';
import { TabBar } from './TabBar';
import { useAccount } from '../hooks/useAccount';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  const { can } = useAccount();
  const routes = listPermittedRoutes(can);
  const tabNames = ['Home', 'Products', can('viewOrders') ? 'Orders' : 'Stock', 'More'];
  const tabRoutes = tabNames.flatMap((tabName) => routes.filter(({ name }) => name === tabName));

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {tabRoutes.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
