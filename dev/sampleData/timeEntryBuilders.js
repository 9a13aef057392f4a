const METRES_PER_LATITUDE_DEGREE = 111_194.93;

/** A position `distanceM` north of the site's centre. */
export function buildPosition(site, distanceM = 0) {
  return {
    lat: site.geofenceLat + distanceM / METRES_PER_LATITUDE_DEGREE,
    lng: site.geofenceLng,
    accuracyM: 10,
  };
}

export function buildTimeEntry(site, kind, fields) {
  return { siteId: site.id, kind, ...buildPosition(site), ...fields };
}
