import { createContext, use } from 'react';

export const AccountContext = createContext(null);

/**
 * Returns the answer of GET /me with `can(permission)`. Without a connected store,
 * its organization, stores and permissions are those of the sample store.
 * @returns {import('../api/types').Schemas['Me'] & { can: (permission: string) => boolean }}
 */
export function useAccount() {
  return use(AccountContext);
}
