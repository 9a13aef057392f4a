import {
  MAX_EMERGENCY_NUMBER_COUNT,
  MAX_GEOFENCE_RADIUS_M,
  MAX_RETENTION_DAYS,
  MAX_SHIFT_HOURS,
  MIN_GEOFENCE_RADIUS_M,
} from './limits.js';
import { createNumberRange } from './numberFields.js';
import { createTextFields } from './textFields.js';

/**
 * Returns the zod shape of a geofence, for the app's forms and the server's requests.
 *
 * @param z The caller's zod module.
 */
export function createGeofenceShape(z) {
  return {
    geofenceLat: createNumberRange(z.number, -90, 90, 'Enter a latitude from -90 to 90'),
    geofenceLng: createNumberRange(z.number, -180, 180, 'Enter a longitude from -180 to 180'),
    geofenceRadiusM: createNumberRange(
      z.int,
      MIN_GEOFENCE_RADIUS_M,
      MAX_GEOFENCE_RADIUS_M,
      `Enter a radius from ${MIN_GEOFENCE_RADIUS_M} to ${MAX_GEOFENCE_RADIUS_M} m`
    ),
  };
}

/**
 * Returns the zod shape of a site, for the app's form and the server's requests.
 *
 * @param z The caller's zod module.
 * @param {(timezone: string) => boolean} isValidTimezone
 */
export function createSiteShape(z, isValidTimezone) {
  const text = createTextFields(z);
  return {
    name: text.requireLine('Enter the site name'),
    timezone: text
      .requireLine('Choose a timezone')
      .refine(isValidTimezone, 'Choose a timezone from the list'),
    ...createGeofenceShape(z),
  };
}

/** @param z The caller's zod module. */
export function createMaxShiftHoursSchema(z) {
  const message = `Enter whole hours from 1 to ${MAX_SHIFT_HOURS}`;
  return createNumberRange(z.int, 1, MAX_SHIFT_HOURS, message);
}

/** @param z The caller's zod module. */
export function createEmergencyNumbersSchema(z) {
  const text = createTextFields(z);
  const message = `Enter at most ${MAX_EMERGENCY_NUMBER_COUNT} numbers`;
  const numberSchema = z.object({
    name: text.requireLine('Enter who answers this number'),
    phone: text.phone,
    acceptsTextMessages: z.boolean('Choose yes or no'),
  });
  return z.array(numberSchema, message).max(MAX_EMERGENCY_NUMBER_COUNT, message);
}

/** @param z The caller's zod module. */
export function createRetentionDaysSchema(z) {
  const message = `Enter whole days from 1 to ${MAX_RETENTION_DAYS}`;
  return createNumberRange(z.int, 1, MAX_RETENTION_DAYS, message);
}
