import { registerRootComponent } from 'expo';

import { App } from './App';
import { phoneServices } from './device';
import { crashReporter } from './device/crashReporter';
import { createServices } from './offline/services';

// Only TLS keeps the session token from the shop's Wi-Fi, and a captive portal from answering as the server.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https address');
}
const services = createServices({ apiUrl, device: { ...phoneServices, crashReporter } });

registerRootComponent(() => <App services={services} />);
