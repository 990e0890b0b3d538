import { normalizeBarcode } from './barcode';
import { foldText } from './text';

// No name contains it, because PostgreSQL cannot store it.
const NAME_SEPARATOR = '\0';
// One step folds or copies this many names, which takes a fraction of a frame.
const STEP_SIZE = 1000;
// Above this count, one pass over all entries is faster than a splice for each product.
const MAX_SPLICE_COUNT = 100;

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

/** A merge sort that yields between its steps, and returns `{ product, name }` with the folded name. */
function* sortByName(products) {
  if (products.length <= STEP_SIZE) {
    return products.map((product) => ({ product, name: foldText(product.name) })).sort(compareEntries);
  }
  const middleIndex = Math.floor(products.length / 2);
  const firstHalf = yield* sortByName(products.slice(0, middleIndex));
  yield;
  const secondHalf = yield* sortByName(products.slice(middleIndex));
  yield;
  return mergeEntries(firstHalf, secondHalf);
}

function* createSortedEntries(products) {
  const sortedNames = yield* sortByName(products);
  const entries = [];
  for (let startIndex = 0; startIndex < sortedNames.length; startIndex += STEP_SIZE) {
    yield;
    const batch = sortedNames.slice(startIndex, startIndex + STEP_SIZE);
    // Copied in sorted order, the names are adjacent in memory, which makes a search of 50,000 several times faster.
    const names = batch
      .map(({ name }) => name)
      .join(NAME_SEPARATOR)
      .split(NAME_SEPARATOR);
    batch.forEach(({ product }, index) => entries.push({ product, name: names[index], codes: joinCodes(product) }));
  }
  return entries;
}

/** Returns the index of the first of entries whose name sorts after name. */
function findInsertionIndex(entries, name) {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (entries[middleIndex].name <= name) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function removeEntry(entries, product) {
  const name = foldText(product.name);
  // Other products may have the same name.
  for (let index = findInsertionIndex(entries, name) - 1; entries[index]?.name === name; index--) {
    if (entries[index].product === product) {
      entries.splice(index, 1);
      return;
    }
  }
}

/**
 * Finds products by search text, in the order of their names. Building and updating are divided into steps,
 * which the owner runs when it has time. `search` runs the remaining ones first, so its result is always complete.
 */
export function createSearchIndex(products) {
  let entries = [];
  // One search of this text tells that a query matches no code. It may still hold removed codes.
  let allCodes = '';
  const pendingUpdates = [replaceProducts([], products)];

  function* replaceProducts(removedProducts, addedProducts) {
    const addedEntries = yield* createSortedEntries(addedProducts);
    yield;
    allCodes += addedEntries.map(({ codes }) => codes).join('');
    if (removedProducts.length <= MAX_SPLICE_COUNT && addedEntries.length <= MAX_SPLICE_COUNT) {
      removedProducts.forEach((product) => removeEntry(entries, product));
      addedEntries.forEach((entry) => entries.splice(findInsertionIndex(entries, entry.name), 0, entry));
    } else {
      const removedProductSet = new Set(removedProducts);
      const keptEntries = entries.filter(({ product }) => !removedProductSet.has(product));
      yield;
      entries = mergeEntries(keptEntries, addedEntries);
    }
  }

  const hasPendingSteps = () => pendingUpdates.length > 0;

  function runNextStep() {
    if (pendingUpdates[0]?.next().done) {
      pendingUpdates.shift();
    }
  }

  return {
    hasPendingSteps,
    runNextStep,

    /** Queues the `{ previous, next }` changes of a synced table. */
    update(changes) {
      const removedProducts = changes.flatMap(({ previous }) => previous ?? []);
      const addedProducts = changes.flatMap(({ next }) => next ?? []);
      pendingUpdates.push(replaceProducts(removedProducts, addedProducts));
    },

    /**
     * Returns the products whose name has every word of query, or whose SKU or barcode starts with it.
     * With `filter` it returns only those that pass, and with `limit` it stops after that many.
     */
    search(query, { filter, limit = Infinity } = {}) {
      while (hasPendingSteps()) {
        runNextStep();
      }
      const [firstWord = '', ...otherWords] = foldText(query).split(/\s+/).filter(Boolean);
      const codePrefix = `\n${query.trim().toLowerCase()}`;
      const isCodeQuery = allCodes.includes(codePrefix);
      const hasOtherWords = (name) => otherWords.every((word) => name.includes(word));
      const matches = [];
      // Without a JIT compiler, a callback for each entry would cost as much as the comparison.
      for (const { product, name, codes } of entries) {
        const isMatch =
          (isCodeQuery && codes.includes(codePrefix)) ||
          (name.includes(firstWord) && (otherWords.length === 0 || hasOtherWords(name)));
        if (isMatch && (!filter || filter(product))) {
          matches.push(product);
          if (matches.length === limit) {
            break;
          }
        }
      }
      return matches;
    },
  };
}
