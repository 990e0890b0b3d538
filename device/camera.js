import { Camera, CameraView } from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128'] };

/** Fills its parent with the back camera, and calls onFrame with `{ type, data }` for every frame with a barcode. */
function BarcodeView({ isTorchOn, onFrame }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onFrame}
    />
  );
}

export const camera = {
  BarcodeView,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
