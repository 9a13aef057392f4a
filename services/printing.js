import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// iOS rejects with this code when the user closes the print dialog. Android resolves.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const printing = {
  /** Opens the system's print dialog. Also resolves when the user cancels it. */
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  /**
   * Renders `html` as a PDF and opens the share sheet for it.
   *
   * @param {string} options.fileName Ends in ".pdf", and has no path separator.
   */
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
