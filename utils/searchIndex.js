import { normalizeBarcode } from './barcode';
import { foldText } from './text';

// No name contains it, because PostgreSQL cannot store it.
const NAME_SEPARATOR = '\0';

// Each code follows a line break, so a prefix match on any of them is one substring search.
function joinCodes({ sku, barcodes }) {
  let codes = `\n${sku}`;
  for (const barcode of barcodes) {
    const normalizedBarcode = normalizeBarcode(barcode);
    codes += normalizedBarcode === barcode ? `\n${barcode}` : `\n${barcode}\n${normalizedBarcode}`;
  }
  return codes.toLowerCase();
}

function compareEntries(first, second) {
  return first.name < second.name ? -1 : first.name === second.name ? 0 : 1;
}

function createSortedEntries(products) {
  const sortedNames = products.map((product) => ({ product, name: foldText(product.name) })).sort(compareEntries);
  // Copied in sorted order, the names are adjacent in memory, which makes a search of 50,000 several times faster.
  const names = sortedNames
    .map(({ name }) => name)
    .join(NAME_SEPARATOR)
    .split(NAME_SEPARATOR);
  return sortedNames.map(({ product }, index) => ({ product, name: names[index], codes: joinCodes(product) }));
}

const concatenateCodes = (entries) => entries.map(({ codes }) => codes).join('');

function mergeEntries(entries, addedEntries) {
  const mergedEntries = [];
  let addedIndex = 0;
  for (const entry of entries) {
    while (addedIndex < addedEntries.length && addedEntries[addedIndex].name < entry.name) {
      mergedEntries.push(addedEntries[addedIndex++]);
    }
    mergedEntries.push(entry);
  }
  return mergedEntries.concat(addedEntries.slice(addedIndex));
}

/** Finds products by search text, in the order of their names. A change updates the index without rebuilding it. */
export function createSearchIndex(products) {
  let entries = createSortedEntries(products);
  // One search of this text tells that a query matches no code. It may still hold removed codes.
  let allCodes = concatenateCodes(entries);

  return {
    /** Applies the `{ previous, next }` changes of a synced table. */
    update(changes) {
      const addedEntries = createSortedEntries(changes.flatMap(({ next }) => next ?? []));
      const removedProducts = new Set(changes.map(({ previous }) => previous));
      entries = mergeEntries(entries, addedEntries).filter(({ product }) => !removedProducts.has(product));
      allCodes += concatenateCodes(addedEntries);
    },

    /** Returns the products whose name has every word of query, or whose SKU or barcode starts with it. */
    search(query) {
      const [firstWord = '', ...otherWords] = foldText(query).split(/\s+/).filter(Boolean);
      const codePrefix = `\n${query.trim().toLowerCase()}`;
      const isCodeQuery = allCodes.includes(codePrefix);
      const hasOtherWords = (name) => otherWords.length === 0 || otherWords.every((word) => name.includes(word));
      const matches = [];
      // Without a JIT compiler, a callback for each entry would cost as much as the comparison.
      for (const { product, name, codes } of entries) {
        if ((isCodeQuery && codes.includes(codePrefix)) || (name.includes(firstWord) && hasOtherWords(name))) {
          matches.push(product);
        }
      }
      return matches;
    },
  };
}
