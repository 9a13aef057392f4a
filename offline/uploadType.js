import { parsePhotoId } from '@gatebook/domain/media';

import { uploadMedia } from '../api/media';

/**
 * The action type that uploads one photo of a record. Its payload is `{photoPath, actionTitle}`.
 *
 * @param {import('../caching/cacheStore').Collection} options.collection
 * @param {'incidentId' | 'timeEntryId'} options.ownerField The part of `POST /media` that names the record.
 * @param {(record: object, photoPath: string) => object} options.addPhoto Returns the record with
 *   the photo, which it may already have.
 * @param {Record<string, string>} [options.hintsByErrorCode] How the user recovers a rejected photo.
 * @returns {import('./actionTypes').ActionType}
 */
export function createUploadType({ collection, ownerField, addPhoto, hintsByErrorCode = {} }) {
  return {
    collection,
    isUpload: true,
    async sendAction(client, { recordId, createdAt, payload }, { file, ...requestOptions }) {
      const id = parsePhotoId(payload.photoPath);
      const parts = { id, [ownerField]: recordId, queuedAt: createdAt, file };
      await uploadMedia(client, parts, requestOptions);
    },
    applyAction: (record, { payload }) => record && addPhoto(record, payload.photoPath),
    describeAction: ({ payload, lastError }) => ({
      title: `Photo · ${payload.actionTitle}`,
      details: hintsByErrorCode[lastError?.code],
    }),
  };
}
