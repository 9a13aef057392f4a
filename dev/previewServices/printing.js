import { downloadBlob } from './sharing.js';

function downloadHtml(html, fileName) {
  downloadBlob(new Blob([html], { type: 'text/html' }), fileName);
}

/** The preview downloads the HTML that a phone would print or convert to a PDF. */
export const printing = {
  printHtml: async ({ html }) => downloadHtml(html, 'print.html'),
  sharePdf: async ({ html, fileName }) => downloadHtml(html, `${fileName}.html`),
};
