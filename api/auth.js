/** @import { Schemas } from './types' */

export function createAuthApi(http) {
  return {
    /** @type {(body: Schemas['CodeRequest']) => Promise<void>} */
    sendCode: (body) => http.post('/auth/code', body),

    /** @type {(body: Schemas['CodeVerification']) => Promise<Schemas['SessionToken']>} */
    verifyCode: (body) => http.post('/auth/verify', body),

    /** @type {(body: Schemas['CashierCredentials'], options?: { timeout: number }) => Promise<Schemas['CashierSessionToken']>} */
    signInCashier: (body, options) => http.post('/auth/cashier', body, options),

    /** @type {(token: string) => Promise<void>} */
    signOut: (token) => http.delete('/auth/session', { token }),
  };
}
