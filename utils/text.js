/** Returns text without case and accents, for comparison. */
export function foldText(text) {
  return text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
}

/** Returns the first letters of a name for an avatar, such as "Ba" for "Bananas". */
export function abbreviate(name) {
  const [first = '', second = ''] = name.replace(/\s/g, '');
  return first.toUpperCase() + second.toLowerCase();
}
