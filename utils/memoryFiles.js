/** Returns the interface of device/files.js over a Map, for data that must not be stored. */
export function createMemoryFiles() {
  const contentsByName = new Map();
  return {
    listNames: async () => [...contentsByName.keys()],
    readText: async (name) => contentsByName.get(name) ?? null,
    getUri: async (name) => (contentsByName.has(name) ? `memory:${name}` : null),
    writeBytes: async (name, bytes) => void contentsByName.set(name, bytes),
    writeText: async (name, text) => void contentsByName.set(name, text),
    appendText: async (name, text) => void contentsByName.set(name, (contentsByName.get(name) ?? '') + text),
    remove: async (name) => void contentsByName.delete(name),
  };
}
