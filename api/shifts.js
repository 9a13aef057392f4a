/**
 * @param {import('./schema').operations['listShifts']['parameters']['query']} params
 * @returns {Promise<import('./schema').ShiftPage>}
 */
export async function listShifts(client, params) {
  const { data } = await client.get('/shifts', { params });
  return data;
}

/**
 * @param {import('./schema').operations['listShiftTotals']['parameters']['query']} params
 * @returns {Promise<import('./schema').ShiftTotalPage>}
 */
export async function listShiftTotals(client, params) {
  const { data } = await client.get('/shifts/totals', { params });
  return data;
}

/** @returns {Promise<import('./schema').Shift>} */
export async function getEntryShift(client, timeEntryId) {
  const { data } = await client.get(`/time-entries/${timeEntryId}/shift`);
  return data;
}

/**
 * @param {import('./schema').TimeCorrection} correction
 * @returns {Promise<import('./schema').Shift>}
 */
export async function closeShift(client, id, correction) {
  const { data } = await client.post(`/shifts/${id}/close`, correction);
  return data;
}

/**
 * @param {import('./schema').NewShift} shift
 * @returns {Promise<import('./schema').Shift>}
 */
export async function addShift(client, shift) {
  const { data } = await client.post('/shifts', shift);
  return data;
}

/**
 * @param {import('./schema').ShiftConfirmation} confirmation
 * @returns {Promise<import('./schema').Shift>}
 */
export async function confirmShift(client, id, confirmation) {
  const { data } = await client.post(`/shifts/${id}/confirm`, confirmation);
  return data;
}
