import { useNavigation } from '@react-navigation/native';

import { useCanOpen } from '../../hooks/useCanOpen';

// The other kinds have no document screen; a count_offset does not say which kind its document is.
const ROUTE_BUILDERS_BY_KIND = {
  sale: ({ documentId }) => ({ name: 'SaleDetail', params: { saleId: documentId } }),
  // A refund is shown on its sale, of which the movement has only the number.
  refund: ({ documentNumber }) => ({ name: 'FindSale', params: { number: documentNumber } }),
  order: ({ documentId }) => ({ name: 'Order', params: { orderId: documentId } }),
  receipt: ({ documentId }) => ({ name: 'Receipt', params: { receiptId: documentId } }),
  receipt_reversal: ({ documentId }) => ({ name: 'Receipt', params: { receiptId: documentId } }),
  count: ({ documentId }) => ({ name: 'StockCount', params: { countId: documentId } }),
};

/** Returns the function that opens the movement's document, or undefined when the user has no screen for it. */
export function useDocumentLink(movement) {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  const route = ROUTE_BUILDERS_BY_KIND[movement.kind]?.(movement);
  return route && canOpen(route.name) ? () => navigation.navigate(route.name, route.params) : undefined;
}
