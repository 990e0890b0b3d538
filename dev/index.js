import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../App';
import { createServices } from '../offline/services';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT;

const crashReporter = { setUserId() {}, recordError: (error) => console.error('Crash report:', error) };

// Required lazily, because each set of services fails to load on the other platform.
function getEnvironment() {
  if (Platform.OS === 'web') {
    // React Native has it, but Safari does not.
    globalThis.requestIdleCallback ??= (callback) => setTimeout(callback);
    // End-to-end tests put their own server's address in localStorage.
    const apiUrl = localStorage.getItem('dev/apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
    return { apiUrl, deviceServices: require('./fakes').browserServices };
  }
  // The phone loaded this bundle from the machine that also runs the server.
  const [host] = Constants.expoConfig.hostUri.split(':');
  return { apiUrl: `http://${host}:${API_PORT}`, deviceServices: require('../device').phoneServices };
}

const { apiUrl, deviceServices } = getEnvironment();
const services = createServices({ apiUrl, device: { ...deviceServices, crashReporter } });

registerRootComponent(() => <App services={services} />);
