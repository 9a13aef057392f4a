import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from '../../services/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function stubPickedFile() {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.create({ overwrite: true });
  const asset = { uri: copy.uri, name: 'Gäste.csv', size: 120 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return copy;
}

test("returns the file with an upload part for the picker's copy", async () => {
  const copy = stubPickedFile();

  expect(await documentPicker.pickFile()).toMatchObject({
    name: 'Gäste.csv',
    size: 120,
    uploadPart: { uri: copy.uri, name: 'upload', type: 'application/octet-stream' },
  });
});

test("releaseFile deletes the picker's copy", async () => {
  const copy = stubPickedFile();
  const file = await documentPicker.pickFile();

  file.releaseFile();

  expect(copy.exists).toBe(false);
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});
