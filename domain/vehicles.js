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

export function normalizePlate(plate) {
  return plate.trim().toUpperCase().normalize('NFC');
}

export function isValidPlate(normalizedPlate) {
  return PLATE_PATTERN.test(normalizedPlate) && ALPHANUMERIC_PATTERN.test(normalizedPlate);
}
