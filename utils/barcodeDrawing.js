import JsBarcode from 'jsbarcode';

import { hasValidCheckDigit } from './barcode';

const FORMATS_BY_LENGTH = { 8: 'EAN8', 12: 'UPC', 13: 'EAN13' };
// The blank modules on each side that a scanner needs. EAN-13 needs the most.
const QUIET_ZONE_MODULES = 11;

/** Returns barcode as an SVG path of height 1, in which the narrowest bar has width 1, and the total width. */
export function drawBarcode(barcode) {
  const format = hasValidCheckDigit(barcode) ? FORMATS_BY_LENGTH[barcode.length] : 'CODE128';
  const target = {};
  JsBarcode(target, barcode, { format, flat: true });
  const modules = target.encodings.map(({ data }) => data).join('');
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ 0: bar, index }) => `M${QUIET_ZONE_MODULES + index} 0h${bar.length}v1h-${bar.length}z`,
  );
  return { path: bars.join(''), width: modules.length + 2 * QUIET_ZONE_MODULES };
}
