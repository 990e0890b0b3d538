import { useEffect } from 'react';

const PERMISSION_KEY = 'dev/cameraPermission';

/** Shows nothing. While it is mounted, `showBarcode('4006381333931')` in the console acts as one camera frame. */
function BarcodeView({ onFrame }) {
  useEffect(() => {
    window.showBarcode = (data, type = 'code128') => onFrame({ type, data });
    return () => {
      delete window.showBarcode;
    };
  }, [onFrame]);
  return null;
}

const hasPermission = async () => localStorage.getItem(PERMISSION_KEY) !== 'denied';

export const camera = {
  BarcodeView,
  hasPermission,
  requestPermission: hasPermission,
  openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
};
