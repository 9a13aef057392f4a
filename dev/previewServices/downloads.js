import axios from 'axios';

import { downloadBlob } from './sharing.js';

export const downloads = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const response = await axios.get(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: (progress) => onProgress(progress.loaded),
    });
    const blob = response.data;
    return {
      status: response.status,
      contentType: response.headers['content-type'],
      byteCount: blob.size,
      readText: () => blob.text(),
      shareFile: async () => downloadBlob(blob, fileName),
      releaseFile() {},
    };
  },
};
