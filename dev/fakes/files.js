// The browser's private file system, because a large catalog exceeds the quota of localStorage.
const openDirectory = () => navigator.storage.getDirectory();

const listNames = async () => Array.fromAsync((await openDirectory()).keys());

async function write(name, data, isAppend) {
  const handle = await (await openDirectory()).getFileHandle(name, { create: true });
  const position = isAppend ? (await handle.getFile()).size : 0;
  const stream = await handle.createWritable({ keepExistingData: isAppend });
  await stream.write({ type: 'write', position, data });
  await stream.close();
}

async function findFile(name) {
  if (!(await listNames()).includes(name)) {
    return null;
  }
  return (await (await openDirectory()).getFileHandle(name)).getFile();
}

async function readText(name) {
  return (await findFile(name))?.text() ?? null;
}

async function getUri(name) {
  const file = await findFile(name);
  return file && URL.createObjectURL(file);
}

async function remove(name) {
  if (await findFile(name)) {
    await (await openDirectory()).removeEntry(name);
  }
}

/**
 * The phone's file operations never overlap. Here each takes several steps, between which another could remove
 * its file, so each holds this Web Lock. End-to-end tests take it too.
 */
export const FILE_LOCK_NAME = 'dev/files';

const runExclusively = (operation) => navigator.locks.request(FILE_LOCK_NAME, operation);

export const files = {
  listNames: () => runExclusively(listNames),
  readText: (name) => runExclusively(() => readText(name)),
  getUri: (name) => runExclusively(() => getUri(name)),
  writeBytes: (name, bytes) => runExclusively(() => write(name, bytes, false)),
  writeText: (name, text) => runExclusively(() => write(name, text, false)),
  appendText: (name, text) => runExclusively(() => write(name, text, true)),
  remove: (name) => runExclusively(() => remove(name)),
};
