import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Viewfinder } from './Viewfinder';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useServices';
import { colors, layout, sizes, spacing } from '../../theme';

/** The scanner's camera image with its header and viewfinder. A scan changes none of it, so keep the callbacks stable. */
export const ScannerCamera = memo(function ScannerCamera({ permission, isTorchOn, onTorchChange, onFrame, onClose }) {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const { top } = useSafeAreaInsets();

  return (
    <>
      <LightStatusBar />
      {permission === 'granted' && <camera.BarcodeView isTorchOn={isTorchOn} onFrame={onFrame} />}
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
              onPress={() => onTorchChange(!isTorchOn)}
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
    </>
  );
});

const styles = StyleSheet.create({
  header: { ...layout.spread, paddingHorizontal: spacing.screen },
  torch: { width: sizes.touchTarget },
  body: { flex: 1, justifyContent: 'center', padding: spacing.screen },
});
