import { buildPrintDocument, buildQrSvg, escapeHtml } from '../../utils/html';
import { getSheetFormat } from '../../utils/pageFormats';

// Two columns and three rows fit both A4 and Letter paper.
const LABEL_CSS = `
.label {
  display: inline-block; width: 50%; padding: 4mm; border: 1px dashed #999;
  vertical-align: top; text-align: center; break-inside: avoid;
}
.label svg { display: block; width: 50mm; height: 50mm; margin: auto; }
.label h2 { font-size: 15pt; }
.label p { font-size: 10pt; }`;

async function buildLabelHtml(site, checkpoint) {
  return `<section class="label">
<p dir="auto">${escapeHtml(site.name)}</p>
${await buildQrSvg(checkpoint.qrValue)}
<h2 dir="auto">${escapeHtml(checkpoint.name)}</h2>
<p>Patrol checkpoint</p>
</section>`;
}

export async function buildLabelSheet(site, checkpoints) {
  const labels = await Promise.all(
    checkpoints.map((checkpoint) => buildLabelHtml(site, checkpoint))
  );
  return buildPrintDocument({
    title: `${site.name} checkpoint labels`,
    css: LABEL_CSS,
    pageFormat: getSheetFormat(site.timezone),
    bodyHtml: labels.join(''),
  });
}
