/**
 * @param {import('./schema').operations['listDailyReports']['parameters']['query']} params
 * @returns {Promise<import('./schema').DailyReportPage>}
 */
export async function listDailyReports(client, params) {
  const { data } = await client.get('/daily-reports', { params });
  return data;
}

/** @returns {Promise<import('./schema').DailyReport>} */
export async function getDailyReport(client, id) {
  const { data } = await client.get(`/daily-reports/${id}`);
  return data;
}

/**
 * @param {import('./schema').DailyReportSubmission} submission
 * @returns {Promise<import('./schema').DailyReport>} An existing report keeps its own ID.
 */
export async function submitDailyReport(client, submission, requestOptions) {
  const { data } = await client.post('/daily-reports', submission, requestOptions);
  return data;
}

/**
 * @param {import('./schema').ReplacedTextDismissal} dismissal
 * @returns {Promise<import('./schema').DailyReport>}
 */
export async function dismissReplacedText(client, id, dismissal, requestOptions) {
  const url = `/daily-reports/${id}/dismiss-replaced-text`;
  const { data } = await client.post(url, dismissal, requestOptions);
  return data;
}

export async function deleteDailyReport(client, id, requestOptions) {
  await client.delete(`/daily-reports/${id}`, requestOptions);
}

/**
 * @param {import('./schema').operations['getDailyActivity']['parameters']['query']} params
 * @returns {Promise<import('./schema').DailyActivity>}
 */
export async function getDailyActivity(client, params) {
  const { data } = await client.get('/daily-activity', { params });
  return data;
}
