import { getDocumentAsync } from 'expo-document-picker';

import { deleteCachedCopy } from './temporaryFiles';

export const documentPicker = {
  /**
   * Offers every file, since Android's providers give a CSV file many different media types.
   * `releaseFile` deletes the picker's copy in the cache directory.
   *
   * @returns {Promise<?{name: string, size?: number, uploadPart: object, releaseFile: () => void}>}
   *   Null when the user cancels.
   */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ uri, name, size }] = assets;
    return {
      name,
      size,
      uploadPart: { uri, name: 'upload', type: 'application/octet-stream' },
      releaseFile: () => deleteCachedCopy(uri),
    };
  },
};
