import { getSuccessBody } from './fixtures.js';

export async function listReviewItems(user, query) {
  const { items } = await getSuccessBody(user.get('/review-items', query));
  return items;
}
