import { getDocumentAsync } from 'expo-document-picker';

/** A browser uploads the File itself, and makes no copy to release. */
export const documentPicker = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file, name, size }] = assets;
    return { name, size, uploadPart: file, releaseFile() {} };
  },
};
