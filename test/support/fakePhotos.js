import { createElement } from 'react';

import { drawPng, getFenceColor } from '../../dev/sampleData/photos';

export const SAMPLE_PNG = drawPng(40, 30, getFenceColor);

function FakePhotoView({ label, ...props }) {
  return createElement('Image', { accessible: true, accessibilityLabel: label, ...props });
}

/**
 * `services.photos` in memory. `files` maps each file name to `{sourceUri, maxSidePx}`, and every
 * upload has the content of SAMPLE_PNG. The camera returns one photo and the library two.
 */
export function createFakePhotos(files = new Map()) {
  return {
    files,
    PhotoView: FakePhotoView,
    recoverPhotos: jest.fn(async () => []),
    takePhoto: jest.fn(async () => ['file:///cache/camera.jpg']),
    pickPhotos: jest.fn(async () => ['file:///cache/first.heic', 'file:///cache/second.heic']),
    savePhoto: jest.fn(async (sourceUri, fileName, maxSidePx) => {
      files.set(fileName, { sourceUri, maxSidePx });
    }),
    sharePhoto: jest.fn(),
    listFileNames: async () => [...files.keys()],
    deletePhoto: async (fileName) => files.delete(fileName),
    createUploadPart: async (fileName) => (files.has(fileName) ? new Blob([SAMPLE_PNG]) : null),
    loadLocalSource: async (fileName) => ({ uri: `file:///photos/${fileName}` }),
    loadRemoteSource: async (source) => source,
  };
}
