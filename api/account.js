/** @import { Schemas } from './types' */

export function createAccountApi(http) {
  return {
    /** @type {(token?: string) => Promise<Schemas['Me']>} */
    getMe: (token) => http.get('/me', { token }),

    /** @type {(body: Schemas['UserUpdate']) => Promise<Schemas['Me']>} */
    updateUser: (body) => http.patch('/me', body),

    /** @type {(body: Schemas['MembershipSelection']) => Promise<Schemas['Me']>} */
    selectMembership: (body) => http.put('/me/membership', body),

    /** @type {(body: Schemas['AccountDeletion']) => Promise<void>} */
    deleteAccount: (body) => http.post('/me/deletion', body),

    /** @type {(body: Schemas['ConnectionRequestInput']) => Promise<Schemas['ConnectionRequest']>} */
    createConnectionRequest: (body) => http.post('/connection-requests', body),

    /** @type {(id: string, body: Schemas['InvitationResponse']) => Promise<Schemas['Me']>} */
    respondToInvitation: (id, body) => http.post(`/invitations/${id}/response`, body),
  };
}
