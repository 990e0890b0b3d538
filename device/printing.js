import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { prepareSharedFile } from './sharing';

/** `width` and `height` are the page size in points, and default to US Letter. */
export const printing = {
  async printHtml({ html, width, height }) {
    try {
      await printAsync({ html, width, height });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog. Android resolves once the dialog opens.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') {
        throw error;
      }
    }
  },

  async sharePdf({ html, width, height, fileName }) {
    const { uri } = await printToFileAsync({ html, width, height });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
