import axios from 'axios';

/** A `downloads` service that makes the real request, and appends to `sharedFiles` for a share. */
export function createFakeDownloads() {
  const sharedFiles = [];
  const releaseFile = jest.fn();

  async function downloadFile({ url, headers, fileName, signal }) {
    const response = await axios.get(url, {
      headers,
      signal,
      adapter: 'http',
      proxy: false,
      responseType: 'text',
      validateStatus: null,
    });
    const text = response.data;
    return {
      status: response.status,
      contentType: response.headers['content-type'],
      byteCount: Buffer.byteLength(text),
      readText: async () => text,
      shareFile: async (mimeType) => sharedFiles.push({ fileName, mimeType, text }),
      releaseFile,
    };
  }

  return { sharedFiles, releaseFile, downloadFile: jest.fn(downloadFile) };
}
