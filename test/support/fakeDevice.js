import { useEffect } from 'react';

import { createMemoryFiles } from '../../utils/memoryFiles';

/** Returns stand-ins for device/. `camera.showBarcode(data)` acts as one camera frame. */
export function createFakeDevice() {
  const secrets = new Map();
  const networkListeners = new Set();
  let handleFrame;

  function BarcodeView({ onFrame }) {
    useEffect(() => {
      handleFrame = onFrame;
    });
    return null;
  }

  return {
    camera: {
      BarcodeView,
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      openSettings: jest.fn(),
      showBarcode: (data, type = 'code128') => handleFrame({ type, data }),
    },
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    datePicker: { DatePicker: jest.fn(() => null) },
    dialer: { call: jest.fn() },
    documentPicker: { pickSpreadsheet: jest.fn(async () => null) },
    files: createMemoryFiles(),
    photos: { pickPhoto: jest.fn(async () => null) },
    printing: { printHtml: jest.fn(), sharePdf: jest.fn() },
    sharing: { shareText: jest.fn(), shareBytes: jest.fn(), shareDownload: jest.fn() },
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn(), signalSelection: jest.fn() },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
      setConnected: (isConnected) => networkListeners.forEach((listener) => listener(isConnected)),
    },
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
  };
}
