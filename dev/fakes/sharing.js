import { DownloadError } from '../../utils/downloadError';
import { hasZipEndRecord } from '../../utils/zip';

async function shareBytes({ fileName, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { download: fileName, href }).click();
}

async function shareDownload({ url, headers, signal, onProgress, ...file }) {
  const bytes = await fetch(url, { headers, signal })
    .then((response) => response.bytes())
    .catch((error) => Promise.reject(new DownloadError(error.message)));
  if (!hasZipEndRecord(bytes)) {
    throw new DownloadError(`Download of ${bytes.length} bytes is not a complete ZIP archive`);
  }
  onProgress(1);
  await shareBytes({ ...file, bytes });
}

/** A shared file becomes a browser download. */
export const sharing = {
  shareText: async (message) => console.info(`Shared: ${message}`),
  shareBytes,
  shareDownload,
};
