/** @import { Schemas } from './types' */

export function createTeamApi(http) {
  return {
    /** @type {() => Promise<Schemas['MembershipList']>} */
    listMemberships: () => http.get('/memberships'),

    /** @type {(body: Schemas['MembershipInput']) => Promise<Schemas['Membership']>} */
    createMembership: (body) => http.post('/memberships', body),

    /** @type {(id: string, body: Schemas['MembershipUpdate']) => Promise<Schemas['Membership']>} */
    updateMembership: (id, body) => http.patch(`/memberships/${id}`, body),

    /** @type {(body: Schemas['MembershipSelection']) => Promise<Schemas['Me']>} */
    transferOwnership: (body) => http.put('/organization/owner', body),

    /** @type {() => Promise<Schemas['DeviceList']>} */
    listDevices: () => http.get('/devices'),

    /** @type {(id: string, body: Schemas['DeviceStatus']) => Promise<void>} */
    reportDeviceStatus: (id, body) => http.put(`/devices/${id}`, body),
  };
}
