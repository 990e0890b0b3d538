import { useIsFocused } from '@react-navigation/native';

import { Frozen } from '../../components/Frozen';

/** Wraps a screen that an open Scanner covers, so that a scan renders only the scanner. */
export function BehindScanner({ isScanning, children }) {
  // The scanner hides while another screen opens, which uncovers this one.
  const isFocused = useIsFocused();
  return <Frozen isFrozen={isScanning && isFocused}>{children}</Frozen>;
}
