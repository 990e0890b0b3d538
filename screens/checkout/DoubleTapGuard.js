import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { layout } from '../../theme';

const GUARD_DURATION_MS = 700;

/** Wraps buttons that appear where another was just tapped, and ignores touches for as long as a double tap takes. */
export function DoubleTapGuard({ children }) {
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View testID="double-tap-guard" style={layout.stack} pointerEvents={acceptsTouches ? 'auto' : 'none'}>
      {children}
    </View>
  );
}
