import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { photos } from '../../services/photos';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Its `saveAsync` writes the size and the format as JSON to the cache directory. */
function createFakeImage(size) {
  return {
    ...size,
    release: jest.fn(),
    async saveAsync({ format }) {
      const file = new File(Paths.cache, 'manipulated');
      file.create();
      file.write(JSON.stringify({ ...size, format }));
      return { uri: file.uri };
    },
  };
}

function writePickerFile(fileName, content) {
  const file = new File(Paths.cache, 'ImagePicker', fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Resolves with the source file. */
async function savePhoto(fileName, sourceSize = { width: 4032, height: 3024 }) {
  const context = {
    size: sourceSize,
    resize: (size) => Object.assign(context, { size }),
    renderAsync: async () => createFakeImage(context.size),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  const sourceFile = writePickerFile('source.heic', 'image');
  await photos.savePhoto(sourceFile.uri, fileName, 1600);
  return sourceFile;
}

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])(
  'saves a photo of %j as a JPEG of %j in the document directory',
  async (sourceSize, expectedSize) => {
    const fileName = `${sourceSize.width}.jpg`;

    await savePhoto(fileName, sourceSize);

    const json = await new File(Paths.document, 'photos', fileName).text();
    expect(JSON.parse(json)).toEqual({ ...expectedSize, format: 'jpeg' });
  }
);

test('lists a saved photo by its file name', async () => {
  await savePhoto('listed.jpg');

  expect(await photos.listFileNames()).toContain('listed.jpg');
});

test("createUploadPart returns a file part for React Native's FormData", async () => {
  await savePhoto('upload.jpg');

  expect(await photos.createUploadPart('upload.jpg')).toEqual({
    uri: new File(Paths.document, 'photos', 'upload.jpg').uri,
    name: 'upload.jpg',
    type: 'image/jpeg',
  });
});

test('opens the share sheet for a saved photo', async () => {
  await savePhoto('shared.jpg');

  await photos.sharePhoto('shared.jpg');

  const { uri } = await photos.loadLocalSource('shared.jpg');
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'image/jpeg' });
});

test('createUploadPart returns null for a deleted photo', async () => {
  await savePhoto('deleted.jpg');

  await photos.deletePhoto('deleted.jpg');

  expect(await photos.createUploadPart('deleted.jpg')).toBeNull();
});

test('takePhoto returns an empty array when the user cancels', async () => {
  launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await photos.takePhoto()).toEqual([]);
});

test('passes the selection limit to the library picker', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///a.heic' }],
  });

  expect(await photos.pickPhotos(3)).toEqual(['file:///a.heic']);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

test('savePhoto reports an image that cannot be decoded as damaged', async () => {
  ImageManipulator.manipulate.mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error('Decoding failed')),
    release: jest.fn(),
  });
  const { uri } = writePickerFile('damaged.jpg', 'text');

  await expect(photos.savePhoto(uri, 'damaged.jpg', 1600)).rejects.toThrow('This image is damaged');
});

test('savePhoto deletes the full-size source file', async () => {
  const sourceFile = await savePhoto('scaled.jpg');

  expect(sourceFile.exists).toBe(false);
});

describe('recoverPhotos after a takePhoto that never resolved', () => {
  beforeEach(() => {
    writePickerFile('earlier.jpg', 'image');
    launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    photos.takePhoto();
  });

  test("returns the picker's pending result", async () => {
    writePickerFile('camera.jpg', 'image');
    getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///pending.jpg' }] });

    expect(await photos.recoverPhotos()).toEqual(['file:///pending.jpg']);
  });

  test("returns the camera's output file when there is no pending result", async () => {
    const { uri } = writePickerFile('camera.jpg', 'image');

    expect(await photos.recoverPhotos()).toEqual([uri]);
  });

  test("returns an empty array when the camera's output file is empty", async () => {
    writePickerFile('camera.jpg', '');

    expect(await photos.recoverPhotos()).toEqual([]);
  });
});
