import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useStore } from 'zustand';

import { ConfirmationHost } from '../components/ConfirmationHost';
import { OverlayHost } from '../components/OverlayHost';
import { useAccount } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { getWorkspaceKey } from '../offline/workspace';
import { authRoutes } from '../screens/auth/routes';
import { colors } from '../theme';
import { listPermittedRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { WorkspaceProvider } from './WorkspaceProvider';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.screen },
};

function RouteStack({ routes, initialRouteName }) {
  return (
    <NavigationContainer theme={THEME}>
      <StatusBar style="dark" />
      <OverlayHost>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
          {routes.map(({ name, getComponent }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
      <ConfirmationHost />
    </NavigationContainer>
  );
}

function SignedInStack() {
  const { can, membership } = useAccount();
  const routes = listPermittedRoutes(can);
  // The key sends the next cashier back to the register.
  return membership?.role === 'cashier' ? (
    <RouteStack key={membership.id} routes={routes} initialRouteName="Checkout" />
  ) : (
    <RouteStack routes={[{ name: 'Tabs', getComponent: () => TabNavigator }, ...routes]} />
  );
}

export function RootNavigator() {
  const me = useStore(useServices().session.store, (state) => state.me);
  if (!me) {
    return <RouteStack routes={authRoutes} />;
  }
  const workspaceKey = getWorkspaceKey(me);
  return (
    <WorkspaceProvider key={workspaceKey} workspaceKey={workspaceKey} me={me}>
      <SignedInStack />
    </WorkspaceProvider>
  );
}
