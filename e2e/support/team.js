const { createPhoneNumber, signInByApi } = require('./shop');
const { FILE_LOCK_NAME } = require('../../dev/fakes/files');

/** Invites phoneNumber to the shop's first store, and returns the membership. */
function inviteMember(shop, { role = 'manager', displayName = 'Deputy', phoneNumber = createPhoneNumber() } = {}) {
  return shop.request('POST', '/memberships', { role, displayName, storeIds: [shop.store.id], phone: phoneNumber });
}

/** Invites a person and accepts for them. */
async function addMember(server, shop, fields) {
  const member = await inviteMember(shop, fields);
  const { request } = await signInByApi(server, member.phone);
  await request('POST', `/invitations/${member.id}/response`, { accepted: true });
  return member;
}

async function findMember(shop, displayName) {
  const { items } = await shop.request('GET', '/memberships');
  return items.find((member) => member.displayName === displayName);
}

/** Returns everything that the app has stored, secure storage and files included, as one text. */
function readStoredText(phone) {
  return phone.page.evaluate(
    (lockName) =>
      navigator.locks.request(lockName, async () => {
        const handles = await Array.fromAsync((await navigator.storage.getDirectory()).values());
        const files = await Promise.all(handles.map(async (handle) => (await handle.getFile()).text()));
        return JSON.stringify([{ ...localStorage }, files]);
      }),
    FILE_LOCK_NAME,
  );
}

module.exports = { addMember, findMember, inviteMember, readStoredText };
