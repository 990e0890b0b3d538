/** Returns 'active', 'invited', 'declined' or 'deactivated'. */
export function getMemberState({ active, status }) {
  if (!active) {
    return 'deactivated';
  }
  return status === 'accepted' ? 'active' : status;
}

/** Only an active member who signs in by phone can become the owner. */
export function canBecomeOwner(member) {
  return getMemberState(member) === 'active' && ['manager', 'stock_clerk'].includes(member.role);
}

/** The server cannot compare PIN hashes, so a cashier who is new to a store, or returns to it, needs a PIN again. */
export function isPinRequired(member, storeIds) {
  return !member?.active || member.storeIds[0] !== storeIds[0];
}
