/** @returns {Promise<import('./schema').MentionList>} */
export async function listMentions(client, q) {
  const { data } = await client.get('/mentions', { params: { q } });
  return data;
}

/** @param {import('./schema').MentionErasure} erasure */
export async function eraseMentions(client, erasure) {
  await client.post('/mentions/erase', erasure);
}

/**
 * @param {import('./schema').operations['listLateTexts']['parameters']['query']} params
 * @returns {Promise<import('./schema').LateTextPage>}
 */
export async function listLateTexts(client, params) {
  const { data } = await client.get('/late-texts', { params });
  return data;
}
