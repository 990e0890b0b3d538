import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useCodeLookup } from '../../hooks/useRegisterProducts';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { buildProductLine, buildUnknownLine, MAX_LINE_COUNT } from '../../utils/cart';

/**
 * Turns searches and scans into lines of cart. `lastEntry` is the outcome of the latest one: `{ lineId }`,
 * `{ unknownBarcode }` or `{ inactiveProduct }`. `incompleteLine` waits for its price or quantity.
 */
export function useCartEntry({ lines, addLine }) {
  const { t } = useTranslation();
  const { organization } = useAccount();
  const { haptics } = useDevice();
  const { showFailure } = useToast();
  const { resolveCode, isWholeCode } = useCodeLookup();
  const [query, setQuery] = useState('');
  const [incompleteLine, setIncompleteLine] = useState(null);
  const [lastEntry, setLastEntry] = useState({});

  const enterLine = useCallback(
    (line) => {
      setQuery('');
      if (line.price === undefined || line.qty === undefined) {
        setIncompleteLine(line);
        return;
      }
      const lineId = addLine(line);
      setLastEntry({ lineId });
      if (!lineId) {
        showFailure(t('checkout.notAdded', { maxLineCount: MAX_LINE_COUNT }));
      }
    },
    [addLine, showFailure, t],
  );

  const addProduct = useCallback(
    (product) => enterLine(buildProductLine(product, organization)),
    [enterLine, organization],
  );

  function refuseEntry(outcome) {
    setQuery('');
    setLastEntry(outcome);
    haptics.signalError();
  }

  function addBarcode(barcode) {
    const { product, ...labelValues } = resolveCode(barcode) ?? {};
    const pricedLine = lines.find((line) => line.barcode === barcode);
    if (product?.active) {
      enterLine({ ...buildProductLine(product, organization), ...labelValues });
    } else if (product) {
      refuseEntry({ inactiveProduct: product });
    } else if (pricedLine) {
      enterLine({ ...buildUnknownLine(barcode, organization), price: pricedLine.price });
    } else {
      refuseEntry({ unknownBarcode: barcode });
    }
  }

  return {
    query,
    setQuery,
    submitQuery: (text) => isWholeCode(text.trim()) && addBarcode(text.trim()),
    addProduct,
    addBarcode,
    lastEntry,
    clearLastEntry: () => setLastEntry({}),
    sellUnknownBarcode: () => enterLine(buildUnknownLine(lastEntry.unknownBarcode, organization)),
    incompleteLine,
    completeLine: (values) => enterLine({ ...incompleteLine, ...values }),
    // A sheet also closes after it has submitted, when the line may already wait for its other value.
    closePrompt: () => setIncompleteLine((current) => (current === incompleteLine ? null : current)),
  };
}
