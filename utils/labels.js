import { joinParts } from './text';

export const ROLE_LABELS = { guard: 'Guard', supervisor: 'Supervisor', admin: 'Administrator' };

export const VEHICLE_TYPE_LABELS = {
  car: 'Car',
  motorcycle: 'Motorcycle',
  truck: 'Truck',
  van: 'Van',
  other: 'Other',
};

export function formatVehicle(vehicle) {
  return vehicle && joinParts(vehicle.plate, VEHICLE_TYPE_LABELS[vehicle.type], vehicle.colour);
}
