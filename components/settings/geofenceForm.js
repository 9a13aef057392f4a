import { createGeofenceShape } from '@gatebook/domain/siteFields';
import { z } from 'zod';

const DEFAULT_RADIUS_M = 200;
const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;

/** Returns the degrees of `-33.86`, `−33,86` or `-33.86°`, and NaN for anything else. */
function parseDegrees(text) {
  const decimalText = text
    .replace(/[\s°]+$|^\s+/g, '')
    .replace(',', '.')
    .replace(/^[−–]/, '-');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : NaN;
}

function parseMetres(text) {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

const geofenceShape = createGeofenceShape(z);

/** The fields of GeofenceFields, to spread into a form's `z.object`. They output numbers. */
export const geofenceFormShape = {
  geofenceLat: z.preprocess(parseDegrees, geofenceShape.geofenceLat),
  geofenceLng: z.preprocess(parseDegrees, geofenceShape.geofenceLng),
  geofenceRadiusM: z.preprocess(parseMetres, geofenceShape.geofenceRadiusM),
};

/** @param {object} [site] Undefined for a new site. */
export function getGeofenceFormValues(site) {
  return {
    geofenceLat: String(site?.geofenceLat ?? ''),
    geofenceLng: String(site?.geofenceLng ?? ''),
    geofenceRadiusM: String(site?.geofenceRadiusM ?? DEFAULT_RADIUS_M),
  };
}

export const GEOFENCE_FIELD_VIEWS = {
  geofenceLat: {
    label: 'Latitude and longitude',
    format: (latitude, site) => `${latitude}, ${site.geofenceLng}`,
    linkedPaths: ['geofenceLng'],
  },
  geofenceRadiusM: { label: 'Radius in metres' },
};
