import escapeHtml from 'escape-html';

import { hasValidCheckDigit } from './barcode';
import { drawBarcode } from './barcodeDrawing';

export const LABELS_PER_PAGE = 21;
/** Bounds the memory of the web view that renders the PDF. */
export const MAX_LABEL_COUNT = 100 * LABELS_PER_PAGE;
/** In points. */
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

// The nominal module width of EAN-13.
const MODULE_WIDTH_MM = 0.33;

// Seven rows leave slack on both paper sizes, because iOS scales the page slightly.
const STYLES = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body { font-family: Helvetica, Arial, sans-serif; color: black; }
  section { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); grid-auto-rows: 34mm; padding: 10mm 10mm 0; }
  section + section { page-break-before: always; }
  article { display: flex; flex-direction: column; padding: 2mm 3mm; overflow: hidden; border: 0.1mm dashed silver; }
  h1 { height: 8mm; overflow: hidden; overflow-wrap: anywhere; font-size: 9.5pt; line-height: 4mm; }
  p { height: 9mm; font-size: 20pt; font-weight: bold; line-height: 9mm; text-align: right; white-space: nowrap; }
  p.long { font-size: 12pt; }
  svg { align-self: center; max-width: 100%; height: 9mm; }
  small { overflow: hidden; font-size: 7pt; line-height: 3mm; text-align: center; white-space: nowrap; }
`;
const MAX_LARGE_PRICE_LENGTH = 13;

/** Reports whether a formatted price needs the smaller type to fit a label. */
export function isLongPrice(price) {
  return price.length > MAX_LARGE_PRICE_LENGTH;
}

/** Returns the `{ name, price, barcode }` texts of a product's label. An EAN or UPC is preferred: every scanner reads it. */
export function toLabel({ name, barcodes, salePrice, unit, asksPrice }, formatUnitPrice) {
  return {
    name,
    price: asksPrice ? '' : formatUnitPrice(salePrice, unit),
    barcode: barcodes.find(hasValidCheckDigit) ?? barcodes[0],
  };
}

function renderBarcode(barcode) {
  const { path, width } = drawBarcode(barcode);
  return `<svg viewBox="0 0 ${width} 1" width="${(width * MODULE_WIDTH_MM).toFixed(2)}mm" preserveAspectRatio="none"><path d="${path}"/></svg><small>${escapeHtml(barcode)}</small>`;
}

function renderLabel({ name, price, barcode }) {
  const priceClass = isLongPrice(price) ? 'long' : '';
  return `<article><h1>${escapeHtml(name)}</h1><p class="${priceClass}">${escapeHtml(price)}</p>${barcode ? renderBarcode(barcode) : ''}</article>`;
}

/** Returns an HTML document with the labels in pages, between cutting lines. */
export function renderLabelSheets(labels) {
  const pages = [];
  for (let start = 0; start < labels.length; start += LABELS_PER_PAGE) {
    pages.push(
      `<section>${labels
        .slice(start, start + LABELS_PER_PAGE)
        .map(renderLabel)
        .join('')}</section>`,
    );
  }
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${STYLES}</style></head><body>${pages.join('')}</body></html>`;
}

/** Returns the label count by product id for `{ productId, count }` lines, which may repeat a product. */
export function sumLabelCounts(lines) {
  const counts = new Map();
  lines.forEach(({ productId, count }) => counts.set(productId, (counts.get(productId) ?? 0) + Math.ceil(count)));
  return counts;
}
