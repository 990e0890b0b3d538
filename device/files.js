import { Directory, File, Paths } from 'expo-file-system';

// Not Paths.cache: the system may empty that, and the register must start offline.
function openDirectory() {
  const directory = new Directory(Paths.document, 'workspace');
  directory.create({ idempotent: true });
  return directory;
}

const getFile = (name) => new File(openDirectory(), name);

function write(name, content, options) {
  const file = getFile(name);
  if (!file.exists) {
    file.create();
  }
  file.write(content, options);
}

/** The files that hold the catalog, stock and photo caches. */
export const files = {
  listNames: async () =>
    openDirectory()
      .list()
      .map((entry) => entry.name),

  async readText(name) {
    const file = getFile(name);
    return file.exists ? file.text() : null;
  },

  /** Resolves to a URI that an Image can load, or to null when the file does not exist. */
  async getUri(name) {
    const file = getFile(name);
    return file.exists ? file.uri : null;
  },

  writeBytes: async (name, bytes) => write(name, bytes),
  writeText: async (name, text) => write(name, text),
  appendText: async (name, text) => write(name, text, { append: true }),

  /** Does nothing when the file does not exist. */
  async remove(name) {
    const file = getFile(name);
    if (file.exists) {
      file.delete();
    }
  },
};
