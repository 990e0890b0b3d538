import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { CartList } from './CartList';
import { QuickButtons } from './QuickButtons';
import { RefusedScanNotice } from './RefusedScanNotice';
import { Frozen } from '../../components/Frozen';
import { ProductSearchResults } from '../../components/ProductSearchResults';
import { spacing } from '../../theme';

/** Mounts children when first shown. Hidden, it keeps its size, because a list without one discards its row heights. */
function Pane({ isShown, children }) {
  return (
    <View
      collapsable={false}
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, styles.pane, !isShown && styles.hidden]}
    >
      <Frozen isFrozen={!isShown}>{isShown && children}</Frozen>
    </View>
  );
}

/** Shows the cart, or the search results in its place. Both stay mounted, because mounting a list takes many frames. */
export function CheckoutPanes({ cart, entry, storeId, isSearching, onScanPress }) {
  const cartListRef = useRef(null);
  const resultListRef = useRef(null);

  // The newest line and the first match are at the top.
  useLayoutEffect(() => {
    const hiddenListRef = isSearching ? cartListRef : resultListRef;
    hiddenListRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSearching]);

  return (
    <View style={styles.panes}>
      <Pane isShown={!isSearching}>
        <QuickButtons storeId={storeId} onSelect={entry.addProduct} />
        <RefusedScanNotice entry={entry} />
        <CartList ref={cartListRef} cart={cart} onScanPress={onScanPress} />
      </Pane>
      <Pane isShown={isSearching}>
        <ProductSearchResults ref={resultListRef} query={entry.query} storeId={storeId} onSelect={entry.addProduct} />
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  // As wide as the screen, because the quick buttons scroll from edge to edge.
  panes: { flex: 1, marginHorizontal: -spacing.screen },
  pane: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
