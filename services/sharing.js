import { shareAsync } from 'expo-sharing';

import { allocateSharedFile, releaseSharedFile } from './temporaryFiles';

export const sharing = {
  /** Writes `text` to a temporary file and opens the share sheet for it. */
  async shareTextFile({ fileName, mimeType, text }) {
    const file = allocateSharedFile(fileName);
    try {
      file.create();
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    } finally {
      releaseSharedFile(file);
    }
  },
};
