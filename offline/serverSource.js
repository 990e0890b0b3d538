import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

// The server has no permission for only reading orders; the sample store needs one.
function toAccount(me) {
  return me.permissions.includes('manageOrders') ? { ...me, permissions: [...me.permissions, 'viewOrders'] } : me;
}

/** Returns the data source of a connected store, after deleting the cache files of every other workspace. */
export async function openServerSource({ api, device }, workspaceKey) {
  const { files } = device;
  // The key has one id for each store, which can exceed the length limit of a file name.
  const filePrefix = `${await digestStringAsync(CryptoDigestAlgorithm.SHA256, workspaceKey)}-`;
  const staleNames = (await files.listNames()).filter((name) => !name.startsWith(filePrefix));
  await Promise.all(staleNames.map(files.remove));
  return { isSample: false, api, files, filePrefix, toAccount };
}
