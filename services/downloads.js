import { Directory, File, Paths } from 'expo-file-system';
// The current API discards the body of a non-2xx response, which holds the server's message, and
// File.downloadFileAsync times out after 10 s without data on Android. This one allows 60 s.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

/** Only the latest download is kept: another app may still read it after the share sheet closes. */
function createEmptyDirectory() {
  const directory = new Directory(Paths.cache, 'downloads');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const downloads = {
  /**
   * Writes the response body to a file, whatever its status. Rejects, and leaves no file, when the
   * transfer is interrupted or `signal` aborts it.
   *
   * @param {(byteCount: number) => void} options.onProgress
   */
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const file = new File(createEmptyDirectory(), fileName);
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
      };
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
  },
};
