const EARTH_RADIUS_M = 6_371_000;

export const POSITION_TIMEOUT_MS = 15_000;
/** Past this, an approximate position would count as inside from kilometres away. */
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
  // Rounding can put the value of antipodal points just above 1.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function isInsideGeofence(site, position) {
  return calculateDistanceM(site, position) - position.accuracyM <= site.geofenceRadiusM;
}
