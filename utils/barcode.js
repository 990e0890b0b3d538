const CHECK_DIGIT_TYPES = ['ean13', 'ean8', 'upc_a'];
const REPEAT_INTERVAL_MS = 1000;

/** Reports whether text is 1 to 48 printable ASCII characters, as in the API's Barcode schema. */
export function isBarcode(text) {
  return /^[!-~]([ -~]{0,46}[!-~])?$/.test(text);
}

/** Returns the form in which barcodes are compared: a UPC-A is the EAN-13 with the same digits after a 0. */
export function normalizeBarcode(barcode) {
  return barcode.length === 12 && /^\d+$/.test(barcode) ? `0${barcode}` : barcode;
}

/** Reports whether barcode is an EAN-8, UPC-A or EAN-13 with the right check digit. */
export function hasValidCheckDigit(barcode) {
  if (!/^(\d{8}|\d{12,13})$/.test(barcode)) {
    return false;
  }
  const weightedSum = [...barcode].reverse().reduce((sum, digit, index) => sum + digit * (index % 2 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}

/**
 * Returns a function that tells whether a camera frame is a new scan. The camera reports a barcode
 * on every frame, so it counts again only after it has been out of view for REPEAT_INTERVAL_MS.
 */
export function createScanFilter() {
  const lastSeenByBarcode = new Map();
  return function isNewScan({ type, data }, now) {
    if (!data || !isBarcode(data) || (CHECK_DIGIT_TYPES.includes(type) && !hasValidCheckDigit(data))) {
      return false;
    }
    const barcode = normalizeBarcode(data);
    const lastSeen = lastSeenByBarcode.get(barcode) ?? -Infinity;
    lastSeenByBarcode.set(barcode, now);
    return now - lastSeen >= REPEAT_INTERVAL_MS;
  };
}
