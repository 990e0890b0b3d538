// The browser's private file system, because a large catalog exceeds the quota of localStorage.
const openDirectory = () => navigator.storage.getDirectory();

const listNames = async () => Array.fromAsync((await openDirectory()).keys());

async function write(name, text, isAppend) {
  const handle = await (await openDirectory()).getFileHandle(name, { create: true });
  const position = isAppend ? (await handle.getFile()).size : 0;
  const stream = await handle.createWritable({ keepExistingData: isAppend });
  await stream.write({ type: 'write', position, data: text });
  await stream.close();
}

export const files = {
  listNames,

  async readText(name) {
    if (!(await listNames()).includes(name)) {
      return null;
    }
    const handle = await (await openDirectory()).getFileHandle(name);
    return (await handle.getFile()).text();
  },

  writeText: (name, text) => write(name, text, false),
  appendText: (name, text) => write(name, text, true),
  remove: async (name) => (await openDirectory()).removeEntry(name),
};
