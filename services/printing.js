import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { allocateSharedFile, releaseSharedFile } from './temporaryFiles';

// iOS rejects with this code when the user closes the print dialog. Android resolves.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** iOS takes the margins from `margins`, and Android from the document's `@page` rule. */
function buildPrintOptions({ html, pageFormat: { widthPt, heightPt, marginPt } }) {
  return {
    html,
    width: widthPt,
    height: heightPt,
    orientation: widthPt > heightPt ? 'landscape' : 'portrait',
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
  };
}

/** Each `document` is a result of `buildPrintDocument`. */
export const printing = {
  /**
   * Opens the system's print dialog, and also resolves when the user cancels it. Android lays the
   * document out on the paper that is selected there.
   */
  async printHtml(document) {
    try {
      await printAsync(buildPrintOptions(document));
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  /**
   * Renders the document as a PDF and opens the share sheet for it.
   *
   * @param {string} options.fileName Ends in ".pdf", and has no path separator.
   */
  async sharePdf({ fileName, ...document }) {
    const { uri } = await printToFileAsync(buildPrintOptions(document));
    const file = allocateSharedFile(fileName);
    try {
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    } finally {
      releaseSharedFile(file);
    }
  },
};
