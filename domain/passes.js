const PASS_VALUE_PATTERN = /^gatebook:pass:([\da-f-]{36}):([\da-f-]{36})$/;

/** The content of the QR code on a pass or badge. It holds no personal data. */
export function buildPassValue(visit) {
  return `gatebook:pass:${visit.siteId}:${visit.id}`;
}

/** Returns `{siteId, visitId}`, or null for any other QR code. */
export function parsePassValue(value) {
  const match = value.match(PASS_VALUE_PATTERN);
  return match && { siteId: match[1], visitId: match[2] };
}
