import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';

import { ConfirmationHost } from '../components/ConfirmationHost';
import { OverlayHost } from '../components/OverlayHost';
import { colors } from '../theme';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.screen },
};

/** A navigation container with one stack of routes. `Guard`, if given, wraps each screen and receives its route. */
export function RouteStack({ routes, initialRouteName, Guard, ...containerProps }) {
  return (
    <NavigationContainer theme={THEME} {...containerProps}>
      <StatusBar style="dark" />
      <OverlayHost>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
          {routes.map((route) => (
            <Stack.Screen
              key={route.name}
              name={route.name}
              getComponent={route.getComponent}
              layout={Guard && (({ children }) => <Guard route={route}>{children}</Guard>)}
            />
          ))}
        </Stack.Navigator>
      </OverlayHost>
      <ConfirmationHost />
    </NavigationContainer>
  );
}
