import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { DownloadError } from '../utils/downloadError';
import { hasZipEndRecord, ZIP_END_RECORD_SIZE } from '../utils/zip';

/** Returns a file in an emptied directory, so that a shared phone keeps no earlier export. */
export function prepareSharedFile(fileName) {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return new File(directory, fileName);
}

function readLastBytes(file, byteCount) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = Math.max(handle.size - byteCount, 0);
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function downloadArchive({ url, file, headers, signal, onProgress }) {
  // File.downloadFileAsync times out after 10 s on Android, before the server has finished a large file. A task has 60 s.
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    sessionType: 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) => totalBytes > 0 && onProgress(bytesWritten / totalBytes),
  });
  try {
    await task.downloadAsync();
  } catch (error) {
    throw new DownloadError(error.message);
  }
  if (!hasZipEndRecord(readLastBytes(file, ZIP_END_RECORD_SIZE))) {
    throw new DownloadError(`Download of ${file.size} bytes is not a complete ZIP archive`);
  }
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

  /**
   * Streams the ZIP-based file at url to disk, outside the JavaScript heap, and calls onProgress with
   * the fraction received. It rejects with DownloadError, and shares nothing, unless the file is complete.
   */
  async shareDownload({ fileName, mimeType, ...request }) {
    const file = prepareSharedFile(fileName);
    await downloadArchive({ ...request, file });
    await shareAsync(file.uri, { mimeType });
  },
};
