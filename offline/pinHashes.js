const HASH_KEY_PREFIX = 'cashierPin.';
// Hermes has no JIT, and a sign-in must stay under a second on a slow phone. No affordable cost protects
// six digits from whoever extracts the hash, so the secure storage and the lockout do that.
const PBKDF2_ITERATIONS = 1000;

function hashPin(pin, salt) {
  const { pbkdf2 } = require('@noble/hashes/pbkdf2.js');
  const { sha256 } = require('@noble/hashes/sha2.js');
  const { bytesToHex } = require('@noble/hashes/utils.js');
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: PBKDF2_ITERATIONS }));
}

/** Keeps one salted PIN hash for each membership in secure storage. */
export function createPinHashes(secureStorage) {
  const getKey = (membership) => `${HASH_KEY_PREFIX}${membership.id}`;

  return {
    save: (membership, pin, salt) => secureStorage.setItem(getKey(membership), hashPin(pin, salt)),
    remove: (membership) => secureStorage.removeItem(getKey(membership)),

    /** Returns the one of memberships that has pin. They share salt, so the cost does not grow with the team. */
    async findMembership(memberships, pin, salt) {
      const hashes = await Promise.all(memberships.map((membership) => secureStorage.getItem(getKey(membership))));
      return memberships[hashes.indexOf(hashPin(pin, salt))];
    },
  };
}
