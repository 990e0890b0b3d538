import { hasValidCheckDigit } from './barcode';
import { prorate } from './decimal';
import { multiplyPrice } from './pricing';

/**
 * Returns `{ itemCode, content, value }` when barcode is an EAN-13 with one of the prefixes in
 * scaleLabels, or else null. value is in grams for the content 'weight', and in minor units for 'price'.
 */
export function parseScaleLabel(barcode, scaleLabels) {
  const layout = scaleLabels.find(({ prefix }) => barcode.startsWith(prefix));
  if (!layout || barcode.length !== 13 || !hasValidCheckDigit(barcode)) {
    return null;
  }
  return { itemCode: barcode.slice(2, 7), content: layout.content, value: Number(barcode.slice(7, 12)) };
}

/** Returns the product whose SKU or barcode is itemCode, or else itemCode without its leading zeros. */
function findByItemCode(itemCode, catalog) {
  const findByCode = (code) => catalog.findBySku(code) ?? catalog.findByBarcode(code);
  return findByCode(itemCode) ?? findByCode(String(Number(itemCode)));
}

/** Returns the `{ qty, price }` whose product is exactly amount, with price as close to unitPrice as that allows. */
export function fitAmount(amount, unitPrice) {
  let grams = Math.max(prorate(amount, 1000, unitPrice), 1);
  if (multiplyPrice(grams / 1000, unitPrice) === amount) {
    return { qty: grams / 1000, price: unitPrice };
  }
  // The scale has another unit price. The loop ends, because up to 1 kg some price yields every amount.
  while (multiplyPrice(grams / 1000, prorate(amount, 1000, grams)) !== amount) {
    grams -= 1;
  }
  return { qty: grams / 1000, price: prorate(amount, 1000, grams) };
}

function readLabelValue({ content, value }, product) {
  if (value === 0) {
    return {};
  }
  if (content === 'weight') {
    return { qty: value / 1000 };
  }
  const hasUnitPrice = product.unit !== 'pcs' && !product.asksPrice && product.salePrice > 0;
  return hasUnitPrice ? fitAmount(value, product.salePrice) : { qty: 1, price: value };
}

/** Returns `{ product, qty?, price? }` for a product's barcode, or else for a scale label, or else null. */
export function resolveBarcode(barcode, catalog, scaleLabels) {
  const exactProduct = catalog.findByBarcode(barcode);
  if (exactProduct) {
    return { product: exactProduct };
  }
  const label = parseScaleLabel(barcode, scaleLabels);
  const product = label && findByItemCode(label.itemCode, catalog);
  // A weight says nothing about a product that is sold by the piece.
  if (!product || (label.content === 'weight' && product.unit === 'pcs')) {
    return null;
  }
  return { product, ...readLabelValue(label, product) };
}
