import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  /** Resolves to `{ name, size, formPart }`, or to null when the user cancels. formPart is a value for FormData. */
  async pickSpreadsheet() {
    // No type filter: Android's providers report CSV under many MIME types, and the server checks the content.
    // The copy stays readable for the several uploads of one import.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) {
      return null;
    }
    const [{ name, size, uri, mimeType }] = assets;
    // Android fails a request whose file part has no type.
    return { name, size, formPart: { uri, name, type: mimeType ?? 'application/octet-stream' } };
  },
};
