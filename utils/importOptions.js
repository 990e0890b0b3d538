const REPEATABLE_FIELDS = ['barcode', 'ignored'];

/** Returns the `{ index, field }` mappings after assigning a column. An earlier column of that field becomes ignored. */
export function assignColumn(mappings, index, field) {
  const isReplaced = (mapping) => mapping.field === field && !REPEATABLE_FIELDS.includes(field);
  const otherMappings = mappings
    .filter((mapping) => mapping.index !== index)
    .map((mapping) => (isReplaced(mapping) ? { ...mapping, field: 'ignored' } : mapping));
  return [...otherMappings, { index, field }];
}

/**
 * Returns the candidate that keeps the barcode of conflict, or undefined when none does. rowsByBarcode
 * holds the user's answers, in which the row undefined is the existing product that the file does not name.
 */
export function findBarcodeOwner({ barcode, candidates }, rowsByBarcode) {
  const chosenCandidate =
    rowsByBarcode.has(barcode) && candidates.find(({ row }) => row === rowsByBarcode.get(barcode));
  return chosenCandidate || candidates.find(({ isOwner }) => isOwner);
}
