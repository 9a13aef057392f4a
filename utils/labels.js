import { VEHICLE_TYPE_LABELS } from '@gatebook/domain/vehicles';

import { joinParts } from './text';

export const ROLE_LABELS = { guard: 'Guard', supervisor: 'Supervisor', admin: 'Administrator' };

export function formatVehicle(vehicle) {
  return vehicle && joinParts(vehicle.plate, VEHICLE_TYPE_LABELS[vehicle.type], vehicle.colour);
}
