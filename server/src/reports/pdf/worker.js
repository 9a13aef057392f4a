import { parentPort, workerData } from 'node:worker_threads';

import { renderReport } from './renderReport.js';

for (const chunk of renderReport(workerData)) parentPort.postMessage(chunk);
