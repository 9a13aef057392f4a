const PASS_VALUE_PATTERN = /^gatebook:(pass|recurring-pass):([\da-f-]{36}):([\da-f-]{36})$/;

/** The content of the QR code on a pass or badge. It holds no personal data. */
export function buildPassValue(visit) {
  return `gatebook:pass:${visit.siteId}:${visit.id}`;
}

/** It holds no dates, so an extended pass needs no new code. */
export function buildRecurringPassValue(pass) {
  return `gatebook:recurring-pass:${pass.siteId}:${pass.id}`;
}

/** Returns `{siteId, visitId}` or `{siteId, recurringPassId}`, or null for any other QR code. */
export function parsePassValue(value) {
  const [, type, siteId, id] = value.match(PASS_VALUE_PATTERN) ?? [];
  if (!type) return null;
  return type === 'pass' ? { siteId, visitId: id } : { siteId, recurringPassId: id };
}
