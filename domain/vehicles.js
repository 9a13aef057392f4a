export const VEHICLE_TYPE_LABELS = {
  car: 'Car',
  motorcycle: 'Motorcycle',
  truck: 'Truck',
  van: 'Van',
  other: 'Other',
};

export const VEHICLE_TYPES = Object.keys(VEHICLE_TYPE_LABELS);

const PLATE_PATTERN = /^[\p{L}\p{M}\p{Nd} -]{2,10}$/u;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{Nd}]/u;
const FORBIDDEN_SEPARATOR_PATTERN = /[.·・•/:\p{Cf}]/gu;

export function normalizePlate(plate) {
  return plate.trim().toUpperCase().normalize('NFC');
}

export function isValidPlate(normalizedPlate) {
  return PLATE_PATTERN.test(normalizedPlate) && ALPHANUMERIC_PATTERN.test(normalizedPlate);
}

/**
 * Returns `plate` normalized, without as many of its separators as it takes to be valid: first
 * those that the rule forbids, then spaces, then hyphens. Letters and digits are never removed, and
 * a plate that cannot be made valid is returned unchanged.
 */
export function compactPlate(plate) {
  const spacedPlate = normalizePlate(
    plate
      .replace(FORBIDDEN_SEPARATOR_PATTERN, '')
      .replace(/\p{Pd}/gu, '-')
      .replace(/\s+/g, ' ')
  );
  const candidates = [
    normalizePlate(plate),
    spacedPlate,
    spacedPlate.replace(/ /g, ''),
    spacedPlate.replace(/[ -]/g, ''),
  ];
  return candidates.find(isValidPlate) ?? plate;
}
