/** Returns the interface of device/files.js over a Map, for data that must not be stored. */
export function createMemoryFiles() {
  const textsByName = new Map();
  return {
    listNames: async () => [...textsByName.keys()],
    readText: async (name) => textsByName.get(name) ?? null,
    writeText: async (name, text) => void textsByName.set(name, text),
    appendText: async (name, text) => void textsByName.set(name, (textsByName.get(name) ?? '') + text),
    remove: async (name) => void textsByName.delete(name),
  };
}
