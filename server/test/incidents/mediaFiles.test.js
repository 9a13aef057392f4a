import sharp from 'sharp';
import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import {
  addIncidentPhoto,
  createImage,
  createIncident,
  postMedia,
} from '../support/incidentFixtures.js';
import { test as siteTest } from '../support/siteTest.js';

const MEGABYTE = 1024 * 1024;

const test = siteTest.extend('incident', ({ guard }) => createIncident(guard));

async function downloadMetadata(user, path) {
  return sharp(await getSuccessBody(user.get(path))).metadata();
}

/** Decoders ignore the zeros after a JPEG's end marker. */
async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

async function createTruncatedJpeg() {
  const jpeg = await createImage(800, 600).jpeg().toBuffer();
  return jpeg.subarray(0, jpeg.length / 2);
}

describe('an accepted file', () => {
  test.for(['jpeg', 'png', 'webp'])(
    'of type %s is served as JPEG',
    async (format, { guard, incident }) => {
      const path = await addIncidentPhoto(
        guard,
        incident,
        await createImage().toFormat(format).toBuffer()
      );

      const response = await guard.get(path);

      expect(response.type).toBe('image/jpeg');
      expect(await sharp(response.body).metadata()).toMatchObject({
        format: 'jpeg',
        width: 40,
        height: 30,
      });
    }
  );

  test('is rotated by its EXIF orientation', async ({ guard, incident }) => {
    const file = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const path = await addIncidentPhoto(guard, incident, file);

    expect(await downloadMetadata(guard, path)).toMatchObject({ width: 30, height: 40 });
  });

  test('is stripped of its EXIF metadata', async ({ guard, incident }) => {
    const exif = { IFD0: { Model: 'Test phone' }, IFD3: { GPSLatitude: '3/1 9/1 28/1' } };
    const file = await createImage().withExif(exif).jpeg().toBuffer();

    const path = await addIncidentPhoto(guard, incident, file);

    expect(await downloadMetadata(guard, path)).not.toHaveProperty('exif');
  });

  test('is scaled to 1,600 px on the long side', async ({ guard, incident }) => {
    const path = await addIncidentPhoto(
      guard,
      incident,
      await createImage(1500, 2000).jpeg().toBuffer()
    );

    expect(await downloadMetadata(guard, path)).toMatchObject({ width: 1200, height: 1600 });
  });

  test('has a square thumbnail of 320 px', async ({ guard, incident }) => {
    const path = await addIncidentPhoto(
      guard,
      incident,
      await createImage(1600, 1200).jpeg().toBuffer()
    );

    expect(await downloadMetadata(guard, `${path}/thumbnail`)).toMatchObject({
      width: 320,
      height: 320,
    });
  });

  test.for([
    ['exactly 10 MB', () => createPaddedJpeg(10 * MEGABYTE)],
    ['exactly 50 megapixels', () => createImage(10_000, 5000).jpeg().toBuffer()],
    ['1 px high and wider than the JPEG maximum', () => createImage(70_000, 1).png().toBuffer()],
  ])('can be %s', async ([, createFile], { guard, incident }) => {
    const response = await postMedia(guard, { incidentId: incident.id }, await createFile());

    expect(response.status).toBe(201);
  });
});

describe('a rejected upload', () => {
  test.for([
    ['a text file', () => Buffer.from('Shift notes')],
    ['an empty file', () => Buffer.alloc(0)],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', createTruncatedJpeg],
  ])('%s named .jpg returns 400', async ([, createFile], { guard, incident }) => {
    const response = await postMedia(guard, { incidentId: incident.id }, await createFile());

    expect(response).toMatchObject({
      status: 400,
      body: {
        field: 'file',
        message: 'This file is not a JPEG, PNG or WebP photo, or it is damaged',
      },
    });
  });

  test('an 11 MB image returns 413', async ({ guard, incident }) => {
    const file = await createPaddedJpeg(11 * MEGABYTE);

    const response = await postMedia(guard, { incidentId: incident.id }, file);

    expect(response).toMatchObject({
      status: 413,
      body: { field: 'file', message: 'A photo can be at most 10 MB' },
    });
  });

  test('an image over 50 megapixels returns 413', async ({ guard, incident }) => {
    const file = await createImage(10_000, 5001).jpeg().toBuffer();

    const response = await postMedia(guard, { incidentId: incident.id }, file);

    expect(response).toMatchObject({
      status: 413,
      body: { field: 'file', message: 'A photo can have at most 50 megapixels' },
    });
  });

  test('a request without a file returns 400', async ({ guard, incident }) => {
    const response = await guard.post('/media', { incidentId: incident.id });

    expect(response).toMatchObject({ status: 400, body: { code: 'file_required' } });
  });

  test('an unterminated multipart body returns 400', async ({ guard }) => {
    const response = await guard
      .post('/media')
      .type('multipart/form-data; boundary=part')
      .send('--part\r\n');

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });

  test('a request without a parent ID returns 400', async ({ guard }) => {
    const response = await postMedia(guard, {});

    expect(response).toMatchObject({ status: 400, body: { field: 'incidentId' } });
  });

  test('a request with two parent IDs returns 400', async ({ guard, incident }) => {
    const response = await postMedia(guard, { incidentId: incident.id, timeEntryId: incident.id });

    expect(response).toMatchObject({ status: 400, body: { field: 'incidentId' } });
  });
});
