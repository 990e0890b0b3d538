import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { isBarcode } from '../utils/barcode';

// Long enough for a tapped text field to report its focus, which unmounts this input.
const REFOCUS_DELAY_MS = 100;

/**
 * Receives the codes of a scanner that types like a keyboard and ends each with Enter. While it is mounted it holds
 * the keyboard focus, unseen and without the soft keyboard, so the keys reach no field or button.
 */
export function KeyboardScanInput({ onScan }) {
  const inputRef = useRef(null);
  const readLength = useRef(0);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (isFocused) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), REFOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  // The text is never cleared: the native input ignores clear() once the next code has started to arrive.
  function readCode({ nativeEvent: { text } }) {
    const code = text.slice(readLength.current).trim();
    readLength.current = text.length;
    if (isBarcode(code)) {
      onScan(code);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      testID="keyboard-scan-input"
      aria-hidden
      inputMode="none"
      submitBehavior="submit"
      blurOnSubmit={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onSubmitEditing={readCode}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view without a size.
  input: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
