/** Returns the distinct, non-empty categories of products, sorted. */
export function collectCategories(products) {
  const categories = new Set(products.map((product) => product.category));
  return [...categories].filter(Boolean).sort((first, second) => first.localeCompare(second));
}
