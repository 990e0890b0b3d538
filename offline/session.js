import { createStore } from 'zustand';

import { createCashierSignIn } from './cashierSignIn';
import { readRecord, removeRecord, writeRecord } from './records';

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'session/account';
const ACTING_CASHIER_KEY = 'session/actingCashier';
const NO_OFFLINE_SWITCH = { actingCashier: null, isPinRequired: false };

const isAccount = (me) => Array.isArray(me.permissions) && Array.isArray(me.stores);
const isCashier = (membership) => membership?.role === 'cashier';

const applyActingCashier = (me, actingCashier) => (actingCashier ? { ...me, membership: actingCashier } : me);

/**
 * Holds the token and the last answer of GET /me, so that the app starts without the network.
 * After an offline switch, `me.membership` is `actingCashier`, while the token is still a colleague's.
 * `isPinRequired` says that the server is reachable again, and needs that cashier's PIN to issue their own token.
 */
export function createSession({ api, secureStorage, reportError }) {
  const store = createStore(() => ({ isRestored: false, token: null, me: null, ...NO_OFFLINE_SWITCH }));
  // The answer of GET /me, without actingCashier applied.
  let tokenAccount = null;
  // The actingCashier of an earlier app run, whose PIN is no longer in memory.
  let restoredCashier = null;

  /** Replaces the account data with an answer that the server gave to the current token. */
  async function setAccount(me) {
    // Most refreshes change nothing, and a new object would render every screen again.
    if (tokenAccount && JSON.stringify(me) !== JSON.stringify(tokenAccount)) {
      tokenAccount = me;
      store.setState(({ actingCashier }) => ({ me: applyActingCashier(me, actingCashier) }));
      await writeRecord(ACCOUNT_KEY, me);
    }
  }

  async function setActingCashier(membership) {
    const actingCashier = membership.id === tokenAccount.membership.id ? null : membership;
    await (actingCashier ? writeRecord(ACTING_CASHIER_KEY, actingCashier) : removeRecord(ACTING_CASHIER_KEY));
    store.setState({ actingCashier, isPinRequired: false, me: applyActingCashier(tokenAccount, actingCashier) });
  }

  const removeAccountRecords = () => Promise.all([ACCOUNT_KEY, ACTING_CASHIER_KEY].map(removeRecord));

  /** Forgets the session on this phone. Unsynced work stays. */
  async function forgetSession() {
    tokenAccount = null;
    store.setState({ token: null, me: null, ...NO_OFFLINE_SWITCH });
    await Promise.all([removeAccountRecords(), secureStorage.removeItem(TOKEN_KEY)]);
  }

  // Without a connection the token is only forgotten, and its session expires unused.
  function revokeInBackground(token) {
    api.signOut(token).catch(reportError);
  }

  /** Switches to token and resolves to its account. The previous session remains until this has succeeded. */
  async function signIn(token) {
    const me = await api.getMe(token);
    // In this order, a crash never pairs the new token with the previous person's account.
    await removeAccountRecords();
    await secureStorage.setItem(TOKEN_KEY, token);
    await writeRecord(ACCOUNT_KEY, me);

    const previousToken = store.getState().token;
    tokenAccount = me;
    store.setState({ token, me, ...NO_OFFLINE_SWITCH });
    if (previousToken) {
      revokeInBackground(previousToken);
    }
    return me;
  }

  async function signOut() {
    const { token } = store.getState();
    await forgetSession();
    revokeInBackground(token);
  }

  const cashierSignIn = createCashierSignIn({
    api,
    secureStorage,
    reportError,
    session: { store, signIn, signOut, setActingCashier },
  });

  return {
    store,
    setAccount,
    signIn,
    signOut,
    signInCashier: cashierSignIn.signIn,
    knownCashiers: cashierSignIn.knownCashiers,

    /** Forgets a session that the server has ended. For a cashier that means a new PIN or a deactivation. */
    async clear() {
      const membership = tokenAccount?.membership;
      await forgetSession();
      if (isCashier(membership)) {
        await cashierSignIn.knownCashiers.removeMembership(membership);
      }
    },

    async restore() {
      try {
        const [token, me, actingCashier] = await Promise.all([
          secureStorage.getItem(TOKEN_KEY),
          readRecord(ACCOUNT_KEY, isAccount),
          readRecord(ACTING_CASHIER_KEY, isCashier),
        ]);
        // The iOS keychain outlives an uninstall, so a token alone is not a session.
        if (token && me) {
          tokenAccount = me;
          restoredCashier = actingCashier;
          store.setState({ token, actingCashier, me: applyActingCashier(me, actingCashier) });
        }
      } finally {
        store.setState({ isRestored: true });
      }
    },

    async refresh() {
      const { token } = store.getState();
      const previousAccount = tokenAccount;
      const me = await api.getMe(token);
      // A sign-in or a membership switch during the request makes its answer stale.
      if (store.getState().token === token && tokenAccount?.membership?.id === previousAccount?.membership?.id) {
        await setAccount(me);
        if (restoredCashier && restoredCashier === store.getState().actingCashier) {
          store.setState({ isPinRequired: true });
        }
        await cashierSignIn.confirmOfflineSwitch();
      }
    },
  };
}
