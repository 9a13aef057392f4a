/**
 * @param {import('./schema').operations['listReviewItems']['parameters']['query']} params
 * @returns {Promise<import('./schema').ReviewItemPage>}
 */
export async function listReviewItems(client, params) {
  const { data } = await client.get('/review-items', { params });
  return data;
}

/** @param {import('./schema').ReviewItem} item */
export async function markReviewed(client, { id, recordType, causes }) {
  await client.post(`/review-items/${id}/review`, { recordType, causes });
}
