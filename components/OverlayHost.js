import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { layout } from '../theme';

/** The content of each open Overlay by id, in the order of opening. */
export const overlayStore = createStore(() => ({ contentsById: new Map() }));

/**
 * Draws the open overlays above children, and hides everything but the top one from screen readers.
 * Without `collapsable={false}`, each change of aria-hidden would move the native screens and the camera to a new parent.
 */
export function OverlayHost({ children }) {
  const overlays = [...useStore(overlayStore, (state) => state.contentsById)];
  return (
    <>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={layout.fill}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View key={id} collapsable={false} aria-hidden={index < overlays.length - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </>
  );
}
