import { calculateDistanceM, isInsideGeofence } from '@gatebook/domain/geofence';
import {
  assessPosition,
  assessTiming,
  buildShifts,
  compareTimeEntries,
  summarizeShifts,
} from '@gatebook/domain/timeEntries';

const SITE = { geofenceLat: 0, geofenceLng: 0, geofenceRadiusM: 200 };

describe('the geofence', () => {
  test.each([
    [0.001798, 0, true],
    [0.001799, 0, false],
    [0.0025, 78, true],
    [0.0025, 77, false],
  ])('latitude %s with accuracy %s m is inside: %s', (lat, accuracyM, expected) => {
    expect(isInsideGeofence(SITE, { lat, lng: 0, accuracyM })).toBe(expected);
  });

  test.each([
    ['along a meridian', [0, 0], [1, 0], 111_195],
    ['along the 60th parallel', [60, 10], [60, 10.01], 556],
    ['across the antimeridian', [0, 179.9995], [0, -179.9995], 111],
    ['to the antipode', [12, 30], [-12, -150], 20_015_087],
  ])('measures the distance %s', (_name, [geofenceLat, geofenceLng], [lat, lng], expected) => {
    expect(calculateDistanceM({ geofenceLat, geofenceLng }, { lat, lng })).toBeCloseTo(expected, 0);
  });

  test.each([
    [300, []],
    [300.1, ['low_accuracy']],
  ])('an accuracy of %s m has the flags %j', (accuracyM, expected) => {
    expect(assessPosition(SITE, { lat: 0, lng: 0, accuracyM }).flags).toEqual(expected);
  });
});

test.each([
  ['11:54:59.999', ['delayed_sync']],
  ['11:55:00.000', []],
  ['12:05:00.000', []],
  ['12:05:00.001', ['clock_skew']],
])('a device time of %s that is received at 12:00 has the flags %j', (time, expected) => {
  expect(assessTiming(`2026-03-02T${time}Z`, '2026-03-02T12:00:00Z').flags).toEqual(expected);
});

test('sorts an entry without a sequenceNumber after one with the same timestamp', () => {
  const pendingEntry = { at: '2026-03-02T12:00:00Z' };
  const storedEntry = { ...pendingEntry, sequenceNumber: 7 };

  expect([pendingEntry, storedEntry].sort(compareTimeEntries)).toEqual([storedEntry, pendingEntry]);
});

test('workedMinutes includes only a clock-in that is directly followed by a clock-out', () => {
  const shifts = buildShifts([
    { kind: 'in', at: '2026-03-01T22:00:00Z' },
    { kind: 'in', at: '2026-03-02T22:00:00Z' },
    { kind: 'out', at: '2026-03-03T06:00:00Z' },
    { kind: 'out', at: '2026-03-03T07:00:00Z' },
    { kind: 'in', at: '2026-03-03T22:00:00Z' },
  ]);

  expect(summarizeShifts(shifts, '2026-03-03T23:00:00Z')).toEqual({
    shiftCount: 3,
    missingOutCount: 1,
    overMaximumCount: 0,
    hasOpenShift: true,
    workedMinutes: 480,
  });
});

test.each([
  ['the default maximum', {}, {}, 0],
  ["the site's maximum of 24 h", {}, { maxShiftHours: 24 }, 1333],
  ['a stored maximum of 16 h', { maxShiftMinutes: 960 }, { maxShiftHours: 24 }, 0],
  ['a confirmed duration', { maxShiftMinutes: 1333 }, { maxShiftHours: 16 }, 1333],
])('workedMinutes of a 22 h 13 min shift follows %s', (_name, entry, site, expectedMinutes) => {
  const entries = [
    { ...entry, siteId: 'site-1', kind: 'in', at: '2026-03-05T22:00:00Z' },
    { kind: 'out', at: '2026-03-06T20:13:00Z' },
  ];

  const shifts = buildShifts(entries, [{ ...site, id: 'site-1' }]);

  expect(summarizeShifts(shifts).workedMinutes).toBe(expectedMinutes);
});
