export const ERASED_NAME = 'Erased visitor';
export const ERASED_PLATE = 'ERASED';
/** Replaces a visitor's name, contact or plate in free text. */
export const REDACTED_TEXT = '[erased]';
/** The length of each ID list in an erasure or export. Four lists fit in a request's 100 kB. */
export const MAX_SELECTED_RECORD_COUNT = 500;

/** Redacts a visit's plate and note when `visitor` is erased. The fee still needs `vehicle.type`. */
export function redactErasedFields(visitor, fields) {
  if (!visitor.erasedAt) return fields;
  return {
    ...fields,
    ...(fields.vehicle && { vehicle: { ...fields.vehicle, plate: ERASED_PLATE } }),
    ...(fields.gateNote && { gateNote: null }),
  };
}

/**
 * A purpose that a device sends for an erased `visitor` can contain their name, which is no longer
 * known. It is replaced by that of `storedVisit`, if there is one.
 */
export function redactErasedPurpose(visitor, fields, storedVisit) {
  if (!visitor.erasedAt || !fields.purpose) return fields;
  return { ...fields, purpose: storedVisit?.purpose ?? REDACTED_TEXT };
}
