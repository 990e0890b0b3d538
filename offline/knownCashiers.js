import { randomUUID } from 'expo-crypto';

import { createPinHashes } from './pinHashes';
import { readRecord, removeRecord, writeRecord } from './records';
import { addFailure, countAttemptsLeft, EMPTY_LOCKOUT, getLockedSeconds } from '../utils/pinLockout';

const KEY = 'knownCashiers';

const isRoster = (roster) => typeof roster.storeCode === 'string' && Array.isArray(roster.memberships);

/** A PIN that the phone itself refused. Its code and details have the shape of the server's refusals. */
export class OfflinePinError extends Error {
  name = 'OfflinePinError';

  constructor(code, details) {
    super(`The offline PIN check failed with ${code}`);
    this.code = code;
    this.details = details;
  }
}

/**
 * The cashiers who signed in online on this phone, for the store of the latest sign-in.
 * The stored roster is `{ organizationId, storeId, storeCode, salt, memberships, lockout }`.
 */
export function createKnownCashiers(secureStorage) {
  const pinHashes = createPinHashes(secureStorage);
  const readRoster = () => readRecord(KEY, isRoster);
  const findByPin = (roster, pin) => pinHashes.findMembership(roster.memberships, pin, roster.salt);

  async function removeMembership(membership) {
    const roster = await readRoster();
    await pinHashes.remove(membership);
    if (roster) {
      await writeRecord(KEY, { ...roster, memberships: roster.memberships.filter(({ id }) => id !== membership.id) });
    }
  }

  async function clear() {
    const roster = await readRoster();
    await Promise.all(roster?.memberships.map(pinHashes.remove) ?? []);
    await removeRecord(KEY);
  }

  async function openRoster(organizationId, storeId) {
    const roster = await readRoster();
    if (roster?.storeId === storeId) {
      return roster;
    }
    await clear();
    return { organizationId, storeId, salt: randomUUID(), memberships: [], lockout: EMPTY_LOCKOUT };
  }

  return {
    clear,
    removeMembership,

    /** Resolves to `{ storeId, storeCode, ... }` of the latest sign-in, or null. */
    readRoster,

    /** Records a PIN that the server accepted, with the answer of GET /me for its cashier. */
    async addMembership({ membership, organization }, { storeCode, pin }) {
      const roster = await openRoster(organization.id, membership.storeIds[0]);
      // PINs are unique within a store, so whoever had this one before has it no longer.
      const previousHolder = await findByPin(roster, pin);
      if (previousHolder) {
        await pinHashes.remove(previousHolder);
      }
      const others = roster.memberships.filter(({ id }) => id !== membership.id && id !== previousHolder?.id);
      await pinHashes.save(membership, pin, roster.salt);
      await writeRecord(KEY, { ...roster, storeCode, memberships: [...others, membership] });
    },

    /** Applies the server's invalid_pin or locked, so that going offline revives no PIN and adds no attempts. */
    async recordRefusal({ code, details }, { storeCode, pin }) {
      const roster = await readRoster();
      if (roster?.storeCode !== storeCode) {
        return;
      }
      const lockout = details.retryAfterSeconds
        ? { ...roster.lockout, lockedUntil: Date.now() + details.retryAfterSeconds * 1000 }
        : addFailure(roster.lockout, Date.now());
      await writeRecord(KEY, { ...roster, lockout });

      const contradicted = code === 'invalid_pin' && (await findByPin(roster, pin));
      if (contradicted) {
        await removeMembership(contradicted);
      }
    },

    /** Resolves to the membership that has pin, or throws OfflinePinError with unknown_pin or locked. */
    async verifyPin(pin) {
      const roster = await readRoster();
      const now = Date.now();
      const lockedSeconds = getLockedSeconds(roster.lockout, now);
      if (lockedSeconds > 0) {
        throw new OfflinePinError('locked', { retryAfterSeconds: lockedSeconds });
      }

      // The attempt is counted first, so that closing the app or filling its storage gives no free guess.
      const lockout = addFailure(roster.lockout, now);
      await writeRecord(KEY, { ...roster, lockout });
      const membership = await findByPin(roster, pin);
      if (!membership) {
        const details = { attemptsLeft: countAttemptsLeft(lockout), retryAfterSeconds: getLockedSeconds(lockout, now) };
        throw new OfflinePinError('unknown_pin', details);
      }
      await writeRecord(KEY, roster);
      return membership;
    },
  };
}
