// The current API discards the body of a non-2xx response, which holds the server's message, and
// File.downloadFileAsync times out after 10 s without data on Android. This one allows 60 s.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { allocateSharedFile, deleteEntry, releaseSharedFile } from './temporaryFiles';

export const downloads = {
  /**
   * Writes the response body to a file, whatever its status. Rejects, and leaves no file, when the
   * transfer is interrupted or `signal` aborts it. Call `releaseFile` after the file's last use.
   *
   * @param {(byteCount: number) => void} options.onProgress
   */
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const file = allocateSharedFile(fileName);
    const task = createDownloadResumable(
      url,
      file.uri,
      // An iOS background session retries a lost connection indefinitely instead of failing.
      { headers, sessionType: FileSystemSessionType.FOREGROUND },
      (progress) => onProgress(progress.totalBytesWritten)
    );
    signal.addEventListener('abort', () => task.cancelAsync());

    try {
      const response = await task.downloadAsync();
      if (!response) throw new Error(`The download of "${fileName}" was cancelled`);
      return {
        status: response.status,
        contentType: new Headers(response.headers).get('Content-Type'),
        byteCount: file.size,
        readText: () => file.text(),
        shareFile: (mimeType) => shareAsync(file.uri, { mimeType }),
        releaseFile: () => releaseSharedFile(file),
      };
    } catch (error) {
      deleteEntry(file.parentDirectory);
      throw error;
    }
  },
};
