import { useTranslation } from 'react-i18next';

import { useToast } from './useToast';

// EAN-8 and UPC-E are the shortest retail barcodes.
const BARCODE_DIGITS_PATTERN = /\d{8}/;

/**
 * Returns the onSubmitEditing of a number field. A keyboard scanner types its code and Enter into
 * whichever field has the focus, so Enter does not submit a number that long. The form's button does.
 */
export function useEnterGuard(onSubmit) {
  const { t } = useTranslation();
  const { showFailure } = useToast();
  // The event has the whole text, while the form's state may lack the scanner's last digits.
  return ({ nativeEvent }) =>
    BARCODE_DIGITS_PATTERN.test(nativeEvent.text) ? showFailure(t('checkout.looksLikeBarcode')) : onSubmit();
}
