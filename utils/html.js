import QRCode from 'qrcode';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Makes `text` safe as element content and as a quoted attribute value. */
export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

/** Resolves with an `<svg>` element that includes the quiet zone and fills its container's width. */
export function buildQrSvg(value) {
  return QRCode.toString(value, { type: 'svg' });
}

/**
 * A complete document for `services.printing`.
 *
 * @param {string} options.title Plain text.
 * @param {string} options.css
 * @param {string} options.bodyHtml Markup in which all user text is already escaped.
 * @param {import('./pageFormats').PageFormat} options.pageFormat
 */
export function buildPrintDocument({ title, css, bodyHtml, pageFormat }) {
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
@page { margin: ${pageFormat.marginPt}pt; }
* { box-sizing: border-box; margin: 0; }
body { font-family: -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
  return { html, pageFormat };
}
