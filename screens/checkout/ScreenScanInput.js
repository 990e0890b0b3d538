import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { KeyboardScanInput } from '../../components/KeyboardScanInput';
import { overlayStore } from '../../components/OverlayHost';

/** Listens to a keyboard scanner while its screen is in front and no sheet covers it. */
export function ScreenScanInput({ onScan }) {
  const isScreenFocused = useIsFocused();
  const isCovered = useStore(overlayStore, (state) => state.contentsById.size > 0);
  return isScreenFocused && !isCovered && <KeyboardScanInput onScan={onScan} />;
}
