import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

import { requestIdleCallback, resetIdleWork } from './idle';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
    getRandomBytes: (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),
    randomUUID: () => crypto.randomUUID(),
  };
});

jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  ]);
  const getCalendars = () => [{ timeZone: 'Europe/Berlin', uses24hourClock: false }];
  return { getCalendars, getLocales, useCalendars: getCalendars, useLocales: getLocales };
});

// Jest has no layout, so FlashList is told that it fills a phone screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

// A query's garbage collection timer outlives its test, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

globalThis.requestIdleCallback = requestIdleCallback;
beforeEach(resetIdleWork);

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());

// The library's own cleanup first yields to the event loop, where timers of lists and tabs update state outside act().
afterEach(cleanupAsync);
