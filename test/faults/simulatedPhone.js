import { getAdapter } from 'axios';

import { CLIENT_TIMEOUT_MS } from './faultyProxy';
import { createFaultyStorage } from './faultyStorage';

const sendRequest = getAdapter('http');

// Each phone gets its own copy of the modules, because they import AsyncStorage.
function loadAppModules(storage) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-crypto', () => require('node:crypto'));
  return {
    ...require('../../api'),
    ...require('../../api/client'),
    ...require('../../offline/cart'),
    ...require('../../offline/outbox'),
    ...require('../../offline/shifts'),
  };
}

/** Returns a phone that runs the app's cart, outbox and HTTP client on storage that outlives its crashes. */
export function createSimulatedPhone({ apiUrl, token, me, random, onFault }) {
  let appProcess = { hasCrashed: true };
  const storage = createFaultyStorage({ random, getProcess: () => appProcess, onFault });
  const { createApi, createCart, createHttpClient, createOutbox, createShifts } = loadAppModules(storage);

  function createProcess() {
    const http = createHttpClient({ apiUrl, getToken: () => token, onReachabilityChange() {}, onTokenRejected() {} });
    const options = { organizationId: me.organization.id, getAccount: () => me, reportError() {} };
    const outbox = createOutbox({ ...options, api: createApi(http) });
    const shifts = createShifts({ ...options, outbox });
    const created = { hasCrashed: false, outbox, cart: createCart({ ...options, outbox, shifts }) };

    created.exit = new Promise((resolve) => {
      created.crash = () => {
        created.hasCrashed = true;
        outbox.stop();
        resolve();
      };
    });
    // A crashed process never sees its response.
    http.defaults.adapter = (config) =>
      sendRequest({ ...config, timeout: CLIENT_TIMEOUT_MS, proxy: false }).finally(
        () => created.hasCrashed && new Promise(() => {}),
      );
    return created;
  }

  const raceWithCrash = (promise) => Promise.race([promise, appProcess.exit]);

  return {
    /** Starts the app unless it is running, and resolves to action's result, or to undefined after a crash. */
    async runInApp(action) {
      while (appProcess.hasCrashed) {
        appProcess = createProcess();
        await raceWithCrash(appProcess.outbox.load().then(appProcess.cart.load));
      }
      return raceWithCrash(action(appProcess));
    },

    stop: () => appProcess.crash?.(),
  };
}
