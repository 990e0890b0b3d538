/**
 * Returns texts with a `_many` copy of every `_other` key. Spanish uses the category "many" for multiples
 * of a million, and i18next falls back to English, not to `_other`, when that key is missing.
 */
export function addManyForms(texts) {
  const result = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}
