import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';

import { camera } from '../../device/camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

test('the back camera reports the four retail barcode types to onFrame', () => {
  const onFrame = jest.fn();

  render(<camera.BarcodeView isTorchOn onFrame={onFrame} />);

  expect(CameraView.mock.lastCall[0]).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128'] },
    onBarcodeScanned: onFrame,
  });
});

test.each([true, false])('hasPermission resolves to granted = %s', async (granted) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await camera.hasPermission()).toBe(granted);
});

test.each([true, false])('requestPermission resolves to granted = %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

test("openSettings opens the app's system settings", () => {
  camera.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
