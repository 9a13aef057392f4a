/** @returns {Promise<import('./schema').FeeCollectionPage>} */
export async function listFeeCollections(client, params) {
  const { data } = await client.get('/fee-collections', { params });
  return data;
}

/** @returns {Promise<import('./schema').FeeCollection>} */
export async function getFeeCollection(client, id) {
  const { data } = await client.get(`/fee-collections/${id}`);
  return data;
}

/**
 * @param {import('./schema').NewFeeCollection} feeCollection
 * @returns {Promise<import('./schema').FeeCollection>}
 */
export async function createFeeCollection(client, feeCollection, requestOptions) {
  const { data } = await client.post('/fee-collections', feeCollection, requestOptions);
  return data;
}

/**
 * @param {import('./schema').FeeCollectionCorrection} correction
 * @returns {Promise<import('./schema').FeeCollection>}
 */
export async function correctFeeCollection(client, id, correction) {
  const { data } = await client.post(`/fee-collections/${id}/correct`, correction);
  return data;
}

export async function deleteFeeCollection(client, id, reason) {
  await client.delete(`/fee-collections/${id}`, { params: { reason } });
}

/** @returns {Promise<import('./schema').CollectedFeeTotals>} */
export async function listCollectedFeeTotals(client, params) {
  const { data } = await client.get('/collected-fee-totals', { params });
  return data;
}
