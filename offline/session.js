import { createStore } from 'zustand';

import { readRecord, removeRecord, writeRecord } from './records';

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'session/account';

const isAccount = (me) => Array.isArray(me.permissions) && Array.isArray(me.stores);

/** Holds the token and the last answer of GET /me, so that the app starts without the network. */
export function createSession({ api, secureStorage, reportError }) {
  const store = createStore(() => ({ isRestored: false, token: null, me: null }));

  /** Replaces the account data with an answer that the server gave to the current token. */
  async function setAccount(me) {
    // Most refreshes change nothing, and a new object would render every screen again.
    if (JSON.stringify(me) !== JSON.stringify(store.getState().me)) {
      store.setState({ me });
      await writeRecord(ACCOUNT_KEY, me);
    }
  }

  /** Forgets the session on this phone. Unsynced work stays. */
  async function clear() {
    store.setState({ token: null, me: null });
    await Promise.all([removeRecord(ACCOUNT_KEY), secureStorage.removeItem(TOKEN_KEY)]);
  }

  // Without a connection the token is only forgotten, and its session expires unused.
  function revokeInBackground(token) {
    api.signOut(token).catch(reportError);
  }

  return {
    store,
    setAccount,
    clear,

    async restore() {
      try {
        const [token, me] = await Promise.all([secureStorage.getItem(TOKEN_KEY), readRecord(ACCOUNT_KEY, isAccount)]);
        // The iOS keychain outlives an uninstall, so a token alone is not a session.
        if (token && me) {
          store.setState({ token, me });
        }
      } finally {
        store.setState({ isRestored: true });
      }
    },

    /** Switches to token. The previous session remains until this has succeeded. */
    async signIn(token) {
      const me = await api.getMe(token);
      // In this order, a crash never pairs the new token with the previous person's account.
      await removeRecord(ACCOUNT_KEY);
      await secureStorage.setItem(TOKEN_KEY, token);
      await writeRecord(ACCOUNT_KEY, me);

      const previousToken = store.getState().token;
      store.setState({ token, me });
      if (previousToken) {
        revokeInBackground(previousToken);
      }
    },

    async refresh() {
      const { token } = store.getState();
      const me = await api.getMe(token);
      if (store.getState().token === token) {
        await setAccount(me);
      }
    },

    async signOut() {
      const { token } = store.getState();
      await clear();
      revokeInBackground(token);
    },
  };
}
