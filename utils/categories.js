import { foldText } from './text';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the distinct, non-empty categories of products, sorted. */
export function collectCategories(products) {
  const categories = new Set(products.map((product) => product.category));
  return [...categories].filter(Boolean).sort((first, second) => first.localeCompare(second));
}

/** Returns the first categories that contain text, without the one that equals it. */
export function suggestCategories(categories, text) {
  const query = foldText(text.trim());
  return categories
    .filter((category) => category !== text && foldText(category).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
