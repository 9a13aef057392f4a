const EARTH_RADIUS_M = 6_371_000;

export const POSITION_TIMEOUT_MS = 15_000;
/** A larger `accuracyM` could make isInsideGeofence true for a position kilometres away. */
export const MAX_ACCURACY_M = 300;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The unrounded haversine distance from the site's geofence centre. */
export function calculateDistanceM({ geofenceLat, geofenceLng }, { lat, lng }) {
  const haversine =
    Math.sin(convertToRadians(lat - geofenceLat) / 2) ** 2 +
    Math.cos(convertToRadians(geofenceLat)) *
      Math.cos(convertToRadians(lat)) *
      Math.sin(convertToRadians(lng - geofenceLng) / 2) ** 2;
  // Floating-point error can make `haversine` exceed 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function isInsideGeofence(site, position) {
  return calculateDistanceM(site, position) - position.accuracyM <= site.geofenceRadiusM;
}
