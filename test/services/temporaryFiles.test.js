import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { deleteCachedCopy, temporaryFiles } from '../../services/temporaryFiles';

function createFile(directory, path) {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

beforeEach(() => {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('deleteAllFiles', () => {
  test.each([
    'Camera/selfie.jpg',
    'DocumentPicker/bookings.csv',
    'ImageManipulator/scaled.jpg',
    'ImagePicker/incident.heic',
    'Print/generated.pdf',
    'downloads/report.csv',
    'image_cache/v2.ols100.1/7/viewed.cnt',
    'pending-changes.json',
    'visitor-pass.pdf',
  ])('deletes %s from the cache directory', async (path) => {
    const file = createFile(Paths.cache, path);

    await temporaryFiles.deleteAllFiles();

    expect(file.exists).toBe(false);
  });

  test.each(['bugsnag/event/crash.json', 'ExponentAsset-1.ttf'])('keeps %s', async (path) => {
    const file = createFile(Paths.cache, path);

    await temporaryFiles.deleteAllFiles();

    expect(file.exists).toBe(true);
  });

  test('keeps a queued photo', async () => {
    const file = createFile(Paths.document, 'photos/queued.jpg');

    await temporaryFiles.deleteAllFiles();

    expect(file.exists).toBe(true);
  });

  test('continues after a file that cannot be deleted', async () => {
    createFile(Paths.cache, 'a.pdf');
    const secondFile = createFile(Paths.cache, 'b.pdf');
    jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Permission denied');
    });

    await temporaryFiles.deleteAllFiles();

    expect(secondFile.exists).toBe(false);
  });

  test("clears expo-image's memory cache", async () => {
    await temporaryFiles.deleteAllFiles();

    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  });
});

test('deleteCachedCopy keeps a file outside the cache directory', () => {
  const file = createFile(Paths.document, 'original.jpg');

  deleteCachedCopy(file.uri);

  expect(file.exists).toBe(true);
});
