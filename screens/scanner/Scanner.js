import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { ManualEntry } from './ManualEntry';
import { ScannerCamera } from './ScannerCamera';
import { Footer } from '../../components/Footer';
import { Overlay } from '../../components/Overlay';
import { overlayStore } from '../../components/OverlayHost';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useDevice } from '../../hooks/useServices';
import { colors } from '../../theme';
import { createScanFilter } from '../../utils/barcode';

const getTopOverlayId = () => [...overlayStore.getState().contentsById.keys()].at(-1);

/**
 * The full-screen scanner, open while it is mounted. It calls onScan for every new barcode until its
 * owner unmounts it. `status` and `action` go above and below manual entry. Under a sheet, it
 * ignores the camera. It hides while another screen is in front, and returns with its own.
 */
export function Scanner({ onScan, onClose, status, action }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewScan] = useState(createScanFilter);
  const overlayId = useRef(null);

  // The Overlay below has just opened, so it is the top one.
  useEffect(() => {
    overlayId.current = getTopOverlayId();
  }, [isFocused]);

  const handleScan = useLatestCallback(onScan);
  const handleClose = useLatestCallback(onClose);
  const handleFrame = useLatestCallback((frame) => {
    // A scan under a quantity sheet would change the line that the typed quantity applies to.
    const isCovered = getTopOverlayId() !== overlayId.current;
    // The filter also sees the ignored frames, so a barcode that stayed in view does not count again.
    if (isNewScan(frame, Date.now()) && !isCovered) {
      haptics.signalSelection();
      onScan(frame.data);
    }
  });

  if (!isFocused) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <View role="dialog" aria-label={t('scanner.title')} style={styles.scanner}>
        <ScannerCamera
          permission={permission}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          onFrame={handleFrame}
          onClose={handleClose}
        />
        <Footer>
          {status}
          <ManualEntry onSubmit={handleScan} />
          {action}
        </Footer>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: colors.text },
});
