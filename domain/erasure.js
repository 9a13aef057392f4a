export const ERASED_NAME = 'Erased visitor';
export const ERASED_PLATE = 'ERASED';
/** Replaces a visitor's name, contact or plate in free text. */
export const REDACTED_TEXT = '[erased]';
/** Of each kind, in one erasure or export. */
export const MAX_SELECTED_RECORD_COUNT = 200;

/** Redacts a visit's plate and note when `visitor` is erased. The fee still needs `vehicle.type`. */
export function redactErasedFields(visitor, fields) {
  if (!visitor.erasedAt) return fields;
  return {
    ...fields,
    ...(fields.vehicle && { vehicle: { ...fields.vehicle, plate: ERASED_PLATE } }),
    ...(fields.gateNote && { gateNote: null }),
  };
}
