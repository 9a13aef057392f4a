export const DATE = '2026-03-01';
export const TIMESTAMP = '2026-03-01T10:00:00.000Z';
export const LATER_TIMESTAMP = '2026-03-01T10:20:00.000Z';
export const DATE_RANGE = { from: '2026-03-01', to: '2026-03-31' };
export const REASON = 'Confirmed by radio';

export function buildListRequest({ site }, filter) {
  return { query: { siteId: site.id, limit: 50, ...filter } };
}

export function buildDatedListRequest(staff, filter) {
  return buildListRequest(staff, { from: DATE, to: '2999-12-31', ...filter });
}

/** Returns a request builder whose `params.id` is the ID of `createRecord(staff)`. */
export function defineRecordRequest(createRecord, requestParts) {
  return async function buildRequest(staff) {
    const { id } = await createRecord(staff);
    return { params: { id }, ...requestParts };
  };
}

export function buildEmptyRequest() {
  return {};
}
