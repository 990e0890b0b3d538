import { readRecords, removeRecord, writeRecord } from './records';

// Stored shifts and documents name people in fields such as openedByName.
const PERSON_NAME_FIELD = /(By|cashier|member)Name$/;

function removeNames(data, names) {
  const isName = (field, value) => PERSON_NAME_FIELD.test(field) && names.includes(value);
  return JSON.parse(JSON.stringify(data), (field, value) => (isName(field, value) ? '' : value));
}

/**
 * Removes the deleted account `me` from the phone: the caches, its name in the unsynced work that
 * colleagues will send, and everything of the organizations that were deleted with it.
 */
export async function eraseAccountData({ device, queryClient, session }, me) {
  const deletedOrganizationIds = me.memberships
    .filter(({ role }) => role === 'owner')
    .map(({ organizationId }) => organizationId);
  const names = [me.user.displayName, me.membership?.displayName].filter(Boolean);

  queryClient.clear();
  await Promise.all((await device.files.listNames()).map(device.files.remove));

  const roster = await session.knownCashiers.readRoster();
  if (roster && deletedOrganizationIds.includes(roster.organizationId)) {
    await session.knownCashiers.clear();
  }

  for (const { key, data } of await readRecords('', Boolean)) {
    if (key.split('/').some((segment) => deletedOrganizationIds.includes(segment))) {
      await removeRecord(key);
    } else if (data) {
      const anonymousData = removeNames(data, names);
      if (JSON.stringify(anonymousData) !== JSON.stringify(data)) {
        await writeRecord(key, anonymousData);
      }
    }
  }
}
