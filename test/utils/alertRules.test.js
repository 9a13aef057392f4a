import { isAudibleAlert, selectInterruptingAlerts } from '../../components/alerts/alertRules';
import { getAlertTitle, summarizeAlert } from '../../components/alerts/alertText';
import { isDeviceMuted } from '../../stores/sos';

const VIEWER = {
  user: { id: 'viewer' },
  isLocked: false,
  deviceSosIds: [],
  deviceRollCallIds: [],
  deviceAcknowledgements: [],
};
const SOS = { id: 'sos', type: 'sos', status: 'open', raisedBy: 'other', acknowledgements: [] };
const OWN_EVACUATION = { type: 'evacuation', raisedBy: 'viewer', causeId: 'drill' };
const UNKNOWN_ALERT = { ...SOS, type: 'flood_warning' };

test.each([
  ["another guard's acknowledgement", { acknowledgements: [{ userId: 'other' }] }, {}, 1],
  [
    "the viewer's acknowledgement on this device",
    {},
    { deviceAcknowledgements: [{ alertId: 'sos', userId: 'viewer' }] },
    0,
  ],
  [
    "the viewer's acknowledgement on another device",
    { acknowledgements: [{ userId: 'viewer' }] },
    {},
    1,
  ],
  [
    "another guard's acknowledgement on this device",
    {},
    { deviceAcknowledgements: [{ alertId: 'sos', userId: 'other' }] },
    1,
  ],
  [
    "a renewal after the viewer's acknowledgement",
    { renewalCount: 1 },
    { deviceAcknowledgements: [{ alertId: 'sos', userId: 'viewer', renewalCount: 0 }] },
    1,
  ],
  ["a supervisor's acknowledgement", { acknowledgedAt: '2026-03-01T10:00:00Z' }, {}, 0],
  ['a safe report', { safeAt: '2026-03-01T10:00:00Z' }, {}, 1],
  ["the viewer's SOS from this device", { raisedBy: 'viewer' }, { deviceSosIds: ['sos'] }, 0],
  ["the viewer's SOS from another device", { raisedBy: 'viewer' }, {}, 1],
  ["the viewer's evacuation from this device", OWN_EVACUATION, { deviceRollCallIds: ['drill'] }, 0],
  ["the viewer's evacuation from another device", OWN_EVACUATION, {}, 1],
  [
    "this device's evacuation once it is locked",
    OWN_EVACUATION,
    { deviceRollCallIds: ['drill'], isLocked: true },
    1,
  ],
  ['an evacuation on a locked device', { type: 'evacuation' }, { isLocked: true }, 1],
  ['an incident on a locked device', { type: 'critical_incident' }, { isLocked: true }, 0],
])('selectInterruptingAlerts with %s', (_name, alertFields, viewerFields, expectedCount) => {
  const alerts = selectInterruptingAlerts([{ ...SOS, ...alertFields }], {
    ...VIEWER,
    ...viewerFields,
  });

  expect(alerts).toHaveLength(expectedCount);
});

test('sorts an SOS first and an unknown type last', () => {
  const alerts = [UNKNOWN_ALERT, { ...SOS, type: 'critical_incident' }, SOS];

  expect(selectInterruptingAlerts(alerts, VIEWER).map(({ type }) => type)).toEqual([
    'sos',
    'critical_incident',
    'flood_warning',
  ]);
});

test.each([
  ['this device', ['drill'], false],
  ['another device', [], true],
])(
  "isAudibleAlert with the viewer's evacuation from %s",
  (_name, deviceRollCallIds, expectedResult) => {
    expect(isAudibleAlert(OWN_EVACUATION, { ...VIEWER, deviceRollCallIds })).toBe(expectedResult);
  }
);

test('an unknown type has its humanized identifier as title', () => {
  expect(getAlertTitle(UNKNOWN_ALERT)).toBe('Flood warning');
});

test('an unknown type is not audible', () => {
  expect(isAudibleAlert(UNKNOWN_ALERT, VIEWER)).toBe(false);
});

test.each([
  ["this device's recent SOS", {}, true],
  ["another device's SOS", { id: 'other' }, false],
  ['a safe report', { safeAt: '2026-03-01T11:30:00Z' }, false],
  ['an SOS that is 2 hours old', { raisedAt: '2026-03-01T10:00:00Z' }, false],
])('isDeviceMuted with %s', (_name, alertFields, expectedResult) => {
  const alert = { ...SOS, raisedAt: '2026-03-01T11:00:00Z', ...alertFields };

  expect(isDeviceMuted([alert], { deviceSosIds: ['sos'] }, '2026-03-01T12:00:00Z')).toBe(
    expectedResult
  );
});

test('the summary of a late alert has its raisedAt and delay', () => {
  const alert = { ...SOS, raisedAt: '2026-03-01T10:00:00Z', receivedAt: '2026-03-01T10:40:00Z' };

  expect(summarizeAlert(alert, (timestamp) => timestamp.slice(11, 16))).toBe(
    'Raised 10:00, arrived 40 min later'
  );
});

test('the summary of an overdue alert has its patrols and the last device contact', () => {
  const overduePatrols = {
    unstartedCount: 2,
    firstDueAt: '22:00',
    unfinishedPatrols: [{ guardName: 'Amir' }],
  };

  expect(summarizeAlert({ overduePatrols, lastDeviceContactAt: '21:12' }, String)).toBe(
    'Amir did not finish in time · 2 rounds since 22:00 did not start · last device contact 21:12'
  );
});
