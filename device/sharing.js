import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Returns a file in an emptied directory, so that a shared phone keeps no earlier export. */
export function prepareSharedFile(fileName) {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return new File(directory, fileName);
}

/** Opens the share sheet. */
export const sharing = {
  shareText: (message) => Share.share({ message }),

  async shareBytes({ fileName, mimeType, bytes }) {
    const file = prepareSharedFile(fileName);
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
