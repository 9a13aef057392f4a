import { File } from 'expo-file-system';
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
function startDownload(body) {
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
    fileName: 'report.csv',
    signal: abortController.signal,
    onProgress,
  });
  return { task, abortController, onProgress, downloadPromise };
}

function completeDownload(body, response) {
  const { task, downloadPromise } = startDownload(body);
  task.resolve({ status: 200, headers: {}, ...response });
  return downloadPromise;
}

function getReportFile() {
  const [, fileUri] = createDownloadResumable.mock.lastCall;
  return new File(fileUri);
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

test.each([
  [9, true],
  [10, false],
])('%i minutes after releaseFile, the file exists: %s', async (minuteCount, expectedExists) => {
  jest.useFakeTimers();
  const download = await completeDownload('Site');

  download.releaseFile();
  jest.advanceTimersByTime(minuteCount * 60_000);

  expect(getReportFile().exists).toBe(expectedExists);
});
