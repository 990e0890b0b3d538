function download(fileName, blob) {
  Object.assign(document.createElement('a'), { download: fileName, href: URL.createObjectURL(blob) }).click();
}

/** A shared file becomes a browser download. */
export const sharing = {
  shareText: async (message) => console.info(`Shared: ${message}`),
  shareBytes: async ({ fileName, mimeType, bytes }) => download(fileName, new Blob([bytes], { type: mimeType })),
};
