const foldedByCharacter = new Map();

// Decomposing a whole name costs three times as much as looking up its few accented letters.
function foldCharacter(character) {
  if (!foldedByCharacter.has(character)) {
    foldedByCharacter.set(character, character.normalize('NFD').replace(/\p{M}/gu, ''));
  }
  return foldedByCharacter.get(character);
}

/** Returns text without case and accents, for comparison. */
export function foldText(text) {
  return text.toLowerCase().replace(/[^ -~]/gu, foldCharacter);
}

/** Returns the first letters of a name for an avatar, such as "Ba" for "Bananas". */
export function abbreviate(name) {
  const [first = '', second = ''] = name.replace(/\s/g, '');
  return first.toUpperCase() + second.toLowerCase();
}
