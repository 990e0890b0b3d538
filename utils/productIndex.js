import { normalizeBarcode } from './barcode';
import { foldText } from './text';

// Each code follows a line break, so a prefix match on any of them is one substring search.
function createEntry(product) {
  const codes = [product.sku, ...product.barcodes, ...product.barcodes.map(normalizeBarcode)];
  return { product, name: foldText(product.name), codes: `\n${codes.join('\n')}`.toLowerCase() };
}

function compareEntries(first, second) {
  return first.name < second.name ? -1 : Number(first.name > second.name);
}

/** Looks products up by barcode and by search text. A change updates the index without rebuilding it. */
export function createProductIndex(products) {
  const productsByBarcode = new Map();
  const sortedEntries = products.map(createEntry).sort(compareEntries);

  function addBarcodes(product) {
    product.barcodes.forEach((barcode) => productsByBarcode.set(normalizeBarcode(barcode), product));
  }
  products.forEach(addBarcodes);

  return {
    add(product) {
      const entry = createEntry(product);
      const index = sortedEntries.findIndex((other) => other.name > entry.name);
      sortedEntries.splice(index < 0 ? sortedEntries.length : index, 0, entry);
      addBarcodes(product);
    },

    remove(product) {
      sortedEntries.splice(
        sortedEntries.findIndex((entry) => entry.product === product),
        1,
      );
      product.barcodes
        .map(normalizeBarcode)
        // The barcode may already have moved to a product that arrived earlier in the same page.
        .filter((barcode) => productsByBarcode.get(barcode) === product)
        .forEach((barcode) => productsByBarcode.delete(barcode));
    },

    findByBarcode: (barcode) => productsByBarcode.get(normalizeBarcode(barcode)),

    /** Returns, by name, the products whose name has every word of query, or whose SKU or barcode starts with it. */
    search(query) {
      const words = foldText(query).split(/\s+/).filter(Boolean);
      const codePrefix = `\n${query.trim().toLowerCase()}`;
      return sortedEntries
        .filter((entry) => words.every((word) => entry.name.includes(word)) || entry.codes.includes(codePrefix))
        .map((entry) => entry.product);
    },
  };
}
