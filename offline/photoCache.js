/** Keeps each product photo that was shown in a file. filePrefix makes it leave with the workspace's other caches. */
export function createPhotoCache({ api, files, filePrefix }) {
  const getFileName = (photoId) => `${filePrefix}photo-${photoId}.jpg`;

  return {
    /** Resolves to the photo's local URI, after downloading it on first use. */
    async load(photoId) {
      const fileName = getFileName(photoId);
      const cachedUri = await files.getUri(fileName);
      if (cachedUri) {
        return cachedUri;
      }
      await files.writeBytes(fileName, await api.getProductPhoto(photoId));
      return files.getUri(fileName);
    },

    /** Deletes the photos that the `{ previous, next }` product changes have left unused. */
    async removeReplaced(changes) {
      const fileNames = changes
        .filter(({ previous, next }) => previous?.photoId && previous.photoId !== next?.photoId)
        .map(({ previous }) => getFileName(previous.photoId));
      for (const fileName of fileNames) {
        if (await files.getUri(fileName)) {
          await files.remove(fileName);
        }
      }
    },
  };
}
