import { File, Paths } from 'expo-file-system';
import { createDownloadResumable } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { downloads } from '../../services/downloads';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  createDownloadResumable: jest.fn(),
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
}));

const REPORT_URL = 'https://gatebook.example.com/reports';

/** Starts a download whose native task has written `body`, and settles through `task`. */
function startDownload(body, fileName = 'report.csv') {
  const task = {};
  createDownloadResumable.mockImplementation((_url, fileUri, _options, reportProgress) => ({
    downloadAsync() {
      const file = new File(fileUri);
      file.create();
      file.write(body);
      reportProgress({ totalBytesWritten: body.length, totalBytesExpectedToWrite: -1 });
      return new Promise((resolve, reject) => Object.assign(task, { resolve, reject }));
    },
    cancelAsync: async () => task.resolve(null),
  }));
  const abortController = new AbortController();
  const onProgress = jest.fn();
  const downloadPromise = downloads.downloadFile({
    url: REPORT_URL,
    headers: { Authorization: 'Bearer token' },
    fileName,
    signal: abortController.signal,
    onProgress,
  });
  return { task, abortController, onProgress, downloadPromise };
}

function completeDownload(body, response, fileName) {
  const { task, downloadPromise } = startDownload(body, fileName);
  task.resolve({ status: 200, headers: {}, ...response });
  return downloadPromise;
}

function getReportFile() {
  return new File(Paths.cache, 'downloads', 'report.csv');
}

test('sends the headers in a foreground session', async () => {
  await completeDownload('Site');

  const [url, , options] = createDownloadResumable.mock.lastCall;
  expect(url).toBe(REPORT_URL);
  expect(options).toEqual({ headers: { Authorization: 'Bearer token' }, sessionType: 1 });
});

test('passes the number of bytes written to onProgress', () => {
  const { onProgress } = startDownload('Site');

  expect(onProgress).toHaveBeenCalledWith(4);
});

test('shares the downloaded file', async () => {
  const download = await completeDownload('Site');

  await download.shareFile('text/csv');

  expect(shareAsync).toHaveBeenLastCalledWith(getReportFile().uri, { mimeType: 'text/csv' });
});

test.each(['Content-Type', 'content-type'])('reads the header %s', async (headerName) => {
  const download = await completeDownload('Site', { headers: { [headerName]: 'text/csv' } });

  expect(download.contentType).toBe('text/csv');
});

test('returns the status and body of a 429 response', async () => {
  const download = await completeDownload('{"code":"exports_busy"}', { status: 429 });

  expect(download.status).toBe(429);
  expect(await download.readText()).toBe('{"code":"exports_busy"}');
});

test('deletes the partial file of an interrupted download', async () => {
  const { task, downloadPromise } = startDownload('Si');

  task.reject(new Error('unexpected end of stream'));

  await expect(downloadPromise).rejects.toThrow('unexpected end of stream');
  expect(getReportFile().exists).toBe(false);
});

test('deletes the partial file of a cancelled download', async () => {
  const { abortController, downloadPromise } = startDownload('Si');

  abortController.abort();

  await expect(downloadPromise).rejects.toThrow('was cancelled');
  expect(getReportFile().exists).toBe(false);
});

test('deletes the previous download', async () => {
  await completeDownload('Site');

  await completeDownload('%PDF', {}, 'report.pdf');

  expect(getReportFile().exists).toBe(false);
});
