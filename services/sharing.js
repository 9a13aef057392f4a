import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Writes `text` to the cache directory and opens the share sheet for that file. */
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
