const { createPhoneNumber, signInByApi } = require('./shop');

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
  return phone.page.evaluate(async () => {
    const handles = await Array.fromAsync((await navigator.storage.getDirectory()).values());
    // A file that the app replaces or deletes meanwhile cannot be read.
    const files = await Promise.allSettled(handles.map(async (handle) => (await handle.getFile()).text()));
    return JSON.stringify([{ ...localStorage }, files]);
  });
}

module.exports = { addMember, findMember, inviteMember, readStoredText };
