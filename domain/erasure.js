export const ERASED_NAME = 'Erased visitor';
export const ERASED_PLATE = 'ERASED';

/** Redacts `fields.vehicle.plate` when `visitor` is erased. The fee still needs `vehicle.type`. */
export function redactErasedPlate(visitor, fields) {
  if (!visitor.erasedAt || !fields.vehicle) return fields;
  return { ...fields, vehicle: { ...fields.vehicle, plate: ERASED_PLATE } };
}
