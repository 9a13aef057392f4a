import { MAX_PAGE_SIZE } from '@gatebook/domain/limits';

/**
 * @param {import('./schema').operations['listReviewItems']['parameters']['query']} params
 * @returns {Promise<import('./schema').ReviewItemPage>}
 */
export async function listReviewItems(client, params) {
  const { data } = await client.get('/review-items', { params });
  return data;
}

/** @returns {Promise<import('./schema').ReviewCountList>} */
export async function listReviewCounts(client, params) {
  const { data } = await client.get('/review-counts', { params });
  return data;
}

/** @param {import('./schema').ReviewItem} item */
export async function markReviewed(client, { id, recordType, causes }) {
  await client.post(`/review-items/${id}/review`, { recordType, causes });
}

/** Sends `ids` in batches of MAX_PAGE_SIZE. Repeating a batch changes nothing. */
export async function markCauseReviewed(client, cause, ids) {
  for (let index = 0; index < ids.length; index += MAX_PAGE_SIZE) {
    const batchIds = ids.slice(index, index + MAX_PAGE_SIZE);
    await client.post('/review-items/review', { cause, ids: batchIds });
  }
}
