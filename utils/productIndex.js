import { normalizeBarcode } from './barcode';

/** Looks products up by a whole barcode or SKU. */
export function createProductIndex(products) {
  const productsByBarcode = new Map();
  const productsBySku = new Map();

  function addProduct(product) {
    productsBySku.set(product.sku, product);
    for (const barcode of product.barcodes) {
      productsByBarcode.set(normalizeBarcode(barcode), product);
    }
  }

  function removeProduct(product) {
    // The code may already have moved to a product that arrived earlier in the same page.
    const removeCode = (productsByCode, code) => productsByCode.get(code) === product && productsByCode.delete(code);
    removeCode(productsBySku, product.sku);
    product.barcodes.forEach((barcode) => removeCode(productsByBarcode, normalizeBarcode(barcode)));
  }

  products.forEach(addProduct);

  return {
    findByBarcode: (barcode) => productsByBarcode.get(normalizeBarcode(barcode)),
    findBySku: (sku) => productsBySku.get(sku),

    /** Applies the `{ previous, next }` changes of a synced table. */
    update(changes) {
      for (const { previous, next } of changes) {
        if (previous) {
          removeProduct(previous);
        }
        if (next) {
          addProduct(next);
        }
      }
    },
  };
}
