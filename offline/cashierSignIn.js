import { createKnownCashiers } from './knownCashiers';
import { ApiError, ConnectionError } from '../api/errors';

// With a queue at the register, the offline check should not wait for the usual request timeout.
const SWITCH_TIMEOUT_MS = 5000;

const isPinRefusal = (error) => error instanceof ApiError && ['invalid_pin', 'locked'].includes(error.code);
const isOutage = (error) => error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);

/** Signs cashiers in with `{ storeCode, pin }` credentials, and switches between them during an outage. */
export function createCashierSignIn({ api, secureStorage, session, reportError }) {
  const knownCashiers = createKnownCashiers(secureStorage);
  // The latest offline switch, in memory only, until the server has checked its PIN.
  let unconfirmedSwitch = null;

  async function requestToken(credentials, options) {
    const deviceTokenKey = `deviceToken.${credentials.storeCode}`;
    const deviceToken = (await secureStorage.getItem(deviceTokenKey)) ?? undefined;
    try {
      const response = await api.signInCashier({ ...credentials, deviceToken }, options);
      if (response.deviceToken) {
        await secureStorage.setItem(deviceTokenKey, response.deviceToken);
      }
      return response.token;
    } catch (error) {
      if (isPinRefusal(error)) {
        await knownCashiers.recordRefusal(error, credentials).catch(reportError);
      }
      throw error;
    }
  }

  // An offline switch keeps the session, so that must already be a cashier's, in the same store.
  async function canSwitchOffline(storeCode) {
    const membership = session.store.getState().me?.membership;
    const roster = await knownCashiers.readRoster();
    return (
      membership?.role === 'cashier' && roster?.storeCode === storeCode && membership.storeIds.includes(roster.storeId)
    );
  }

  async function signInOnline(credentials, options) {
    const me = await session.signIn(await requestToken(credentials, options));
    await knownCashiers.addMembership(me, credentials).catch(reportError);
    return me.membership;
  }

  async function switchOffline(credentials) {
    const membership = await knownCashiers.verifyPin(credentials.pin);
    await session.setActingCashier(membership);
    unconfirmedSwitch = { membership, credentials };
    return membership;
  }

  return {
    knownCashiers,

    /** Resolves to the cashier's membership. Error codes: invalid_pin, unknown_pin, locked, offline. */
    async signIn(credentials) {
      const hasFallback = await canSwitchOffline(credentials.storeCode);
      try {
        return await signInOnline(credentials, hasFallback ? { timeout: SWITCH_TIMEOUT_MS } : undefined);
      } catch (error) {
        if (hasFallback && isOutage(error)) {
          return switchOffline(credentials);
        }
        throw error;
      }
    },

    /** Gives the cashier of an offline switch a session of their own, or signs out when the server refuses the PIN. */
    async confirmOfflineSwitch() {
      const pendingSwitch = unconfirmedSwitch;
      const isCurrent = () => pendingSwitch?.membership === session.store.getState().actingCashier;
      unconfirmedSwitch = null;
      if (!isCurrent()) {
        return;
      }
      try {
        const token = await requestToken(pendingSwitch.credentials);
        await (isCurrent() ? session.signIn(token) : api.signOut(token));
      } catch (error) {
        if (error.code !== 'invalid_pin') {
          unconfirmedSwitch ??= pendingSwitch;
          throw error;
        }
        if (isCurrent()) {
          await session.signOut();
        }
      }
    },
  };
}
