import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';

// Each is imported on demand, since the PDF and workbook libraries are slow to load.
const RENDERER_LOADERS = {
  pdf: async () => (await import('./tablePdf.js')).renderTablePdf,
  xlsx: async () => (await import('./workbook.js')).renderWorkbook,
  incident: async () => (await import('./incidentPdf.js')).renderIncidentPdf,
  siteSummary: async () => (await import('./siteSummary/summaryPdf.js')).renderSummaryPdf,
};

const { rendererName, report } = workerData;
const renderFile = await RENDERER_LOADERS[rendererName]();

for (const site of report.sites) site.rows = [];
for await (const [batch] of on(parentPort, 'message')) {
  if (!batch) break;
  report.fields = batch.fields;
  report.sites[batch.siteIndex].rows.push(...batch.rows);
}

for await (const chunk of renderFile(report)) parentPort.postMessage(chunk);
