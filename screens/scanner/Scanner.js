import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ManualEntry } from './ManualEntry';
import { Viewfinder } from './Viewfinder';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Overlay } from '../../components/Overlay';
import { overlayStore } from '../../components/OverlayHost';
import { Text } from '../../components/Text';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useDevice } from '../../hooks/useServices';
import { colors, layout, sizes, spacing } from '../../theme';
import { createScanFilter } from '../../utils/barcode';

const getTopOverlayId = () => [...overlayStore.getState().contentsById.keys()].at(-1);

/**
 * The full-screen scanner, open while it is mounted. It calls onScan for every new barcode until its
 * owner unmounts it. `status` and `action` go above and below manual entry. Under a sheet, it
 * ignores the camera. It hides while another screen is in front, and returns with its own.
 */
export function Scanner({ onScan, onClose, status, action }) {
  const { t } = useTranslation();
  const { camera, haptics } = useDevice();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewScan] = useState(createScanFilter);
  const overlayId = useRef(null);

  // The Overlay below has just opened, so it is the top one.
  useEffect(() => {
    overlayId.current = getTopOverlayId();
  }, [isFocused]);

  function handleFrame(frame) {
    // A scan under a quantity sheet would change the line that the typed quantity applies to.
    const isCovered = getTopOverlayId() !== overlayId.current;
    // The filter also sees the ignored frames, so a barcode that stayed in view does not count again.
    if (isNewScan(frame, Date.now()) && !isCovered) {
      haptics.signalSelection();
      onScan(frame.data);
    }
  }

  if (!isFocused) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <View role="dialog" aria-label={t('scanner.title')} style={styles.scanner}>
        <LightStatusBar />
        {permission === 'granted' && <camera.BarcodeView isTorchOn={isTorchOn} onFrame={handleFrame} />}
        <View style={[styles.header, { paddingTop: top + spacing.gap }]}>
          <IconButton icon="close" variant="onDark" label={t('common.close')} onPress={onClose} />
          <Text variant="heading" color={colors.onPrimary} role="heading">
            {t('scanner.title')}
          </Text>
          <View style={styles.torch}>
            {permission === 'granted' && (
              <IconButton
                icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                variant={isTorchOn ? 'raised' : 'onDark'}
                label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
        </View>
        <View style={styles.body}>
          {permission === 'denied' ? (
            <EmptyState icon="camera-outline" title={t('scanner.denied.title')} message={t('scanner.denied.message')}>
              <Button label={t('scanner.denied.action')} isCompact onPress={camera.openSettings} />
            </EmptyState>
          ) : (
            <Viewfinder />
          )}
        </View>
        <Footer>
          {status}
          <ManualEntry onSubmit={onScan} />
          {action}
        </Footer>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: colors.text },
  header: { ...layout.spread, paddingHorizontal: spacing.screen },
  torch: { width: sizes.touchTarget },
  body: { flex: 1, justifyContent: 'center', padding: spacing.screen },
});
