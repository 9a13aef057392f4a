/**
 * @param {import('./schema').operations['listVideos']['parameters']['query']} params
 * @returns {Promise<import('./schema').TutorialVideoPage>}
 */
export async function listVideos(client, params) {
  const { data } = await client.get('/videos', { params });
  return data;
}

/** @returns {Promise<import('./schema').TutorialVideo>} */
export async function getVideo(client, id) {
  const { data } = await client.get(`/videos/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewTutorialVideo} video
 * @returns {Promise<import('./schema').TutorialVideo>}
 */
export async function createVideo(client, video) {
  const { data } = await client.post('/videos', video);
  return data;
}

/**
 * @param {import('./schema').TutorialVideoChanges} changes
 * @returns {Promise<import('./schema').TutorialVideo>}
 */
export async function updateVideo(client, id, changes) {
  const { data } = await client.patch(`/videos/${id}`, changes);
  return data;
}

/** @param {import('./schema').TutorialVideoOrder} order */
export async function reorderVideos(client, order) {
  await client.post('/videos/reorder', order);
}

export async function deleteVideo(client, id) {
  await client.delete(`/videos/${id}`);
}
