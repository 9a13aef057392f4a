import { humanizeIdentifier } from '../../utils/text';

export const RECORD_TYPE_LABELS = {
  visit: 'Visit',
  visitor: 'Visitor',
  recurring_pass: 'Multi-day pass',
  incident: 'Incident',
  alert: 'Alert',
  patrol_session: 'Patrol',
  time_entry: 'Time entry',
  daily_report: 'Daily report',
  roll_call: 'Roll call',
  watchlist_entry: 'Watchlist entry',
  watchlist_match: 'Watchlist match',
  patrol_route: 'Patrol route',
  patrol_schedule: 'Patrol schedule',
  missed_patrol_reason: 'Reason for a round',
  checkpoint: 'Checkpoint',
  host: 'Host',
  parking_rule: 'Parking rule',
  fee_collection: 'Parking payment',
  staffing_rule: 'Staffing rule',
  user: 'Staff account',
  device: 'Device',
  site: 'Site',
  video: 'Help video',
};

const ACTION_BADGES = {
  create: { label: 'Created', tone: 'green' },
  update: { label: 'Edited', tone: 'amber' },
  correct: { label: 'Corrected', tone: 'violet' },
  delete: { label: 'Deleted', tone: 'red' },
  erase: { label: 'Erased', tone: 'red' },
  flag: { label: 'Flagged', tone: 'amber' },
  unflag: { label: 'Flag resolved', tone: 'grey' },
  review: { label: 'Reviewed', tone: 'grey' },
  check_in: { label: 'Checked in', tone: 'indigo' },
  check_out: { label: 'Checked out', tone: 'indigo' },
  contact_host: { label: 'Host contacted', tone: 'indigo' },
  repeat_check_in: { label: 'Also checked in', tone: 'grey' },
  repeat_check_out: { label: 'Also checked out', tone: 'grey' },
  replace_visitor: { label: 'Given to a different person', tone: 'amber' },
  remove_visit: { label: 'Visit given to a different person', tone: 'amber' },
  cancel: { label: 'Cancelled', tone: 'grey' },
  revoke: { label: 'Revoked', tone: 'red' },
  start: { label: 'Started', tone: 'green' },
  scan: { label: 'Scanned', tone: 'indigo' },
  end: { label: 'Ended', tone: 'indigo' },
  finish: { label: 'Finished', tone: 'indigo' },
  merge: { label: 'Merged', tone: 'violet' },
  separate: { label: 'Separated', tone: 'violet' },
  close: { label: 'Closed', tone: 'indigo' },
  raise: { label: 'Raised', tone: 'red' },
  renew: { label: 'Raised again', tone: 'red' },
  add_location: { label: 'Location added', tone: 'indigo' },
  report_safe: { label: 'Reported safe', tone: 'green' },
  acknowledge: { label: 'Acknowledged', tone: 'amber' },
  resolve: { label: 'Resolved', tone: 'grey' },
  add_scan: { label: 'Scan added', tone: 'amber' },
  remove_scan: { label: 'Scan removed', tone: 'red' },
  add_photo: { label: 'Photo added', tone: 'indigo' },
  remove_photo: { label: 'Photo removed', tone: 'red' },
  close_shift: { label: 'Clock-out added', tone: 'amber' },
  add_missed: { label: 'Missed entry added', tone: 'amber' },
  confirm_shift: { label: 'Long shift confirmed', tone: 'green' },
  submit_outdated: { label: 'Older version not applied', tone: 'grey' },
  dismiss_replaced_text: { label: 'Other version dismissed', tone: 'grey' },
  replace_qr_value: { label: 'QR code replaced', tone: 'violet' },
  reset_password: { label: 'Password reset', tone: 'violet' },
  change_password: { label: 'Password changed', tone: 'violet' },
  sign_out: { label: 'Signed out', tone: 'red' },
  replace_signing_secret: { label: 'Signing secret replaced', tone: 'violet' },
  send_test_event: { label: 'Test event sent', tone: 'grey' },
};

/** Overrides the label that `humanizeIdentifier` derives from a field name. */
const FIELD_LABELS = {
  accessControlEvents: 'Events sent',
  accessControlOrigin: 'Access system',
  accessControlStatus: 'Access system',
  accessControlUrlChanged: 'Access system URL changed',
  accuracyM: 'Location accuracy',
  at: 'Time',
  checkInAt: 'Checked in',
  checkInBy: 'Checked in by',
  checkOutAt: 'Checked out',
  checkOutBy: 'Checked out by',
  checkpointScannedAt: 'Last scan',
  checkpointName: 'Checkpoint',
  checkpointNames: 'Checkpoints',
  collectedAt: 'Time',
  deviceAt: 'Time on the device',
  displayName: 'Name',
  distanceM: 'Distance from the site',
  firstDate: 'First day',
  fixedFeeMinor: 'Fee set by a supervisor',
  fullName: 'Name',
  gateNote: 'Note for the gate',
  geofenceLat: 'Zone latitude',
  geofenceLng: 'Zone longitude',
  geofenceRadiusM: 'Zone radius',
  guardCount: 'Guards needed',
  hostContactAttempts: 'Contact with the host',
  hostContactOutcome: 'Host',
  hostName: 'Host',
  isNameInexact: 'Name only similar',
  intervalMin: 'Time between rounds',
  isPasswordTemporary: 'Temporary password',
  lastDate: 'Last day',
  lat: 'Latitude',
  leftAt: 'Says they left',
  lng: 'Longitude',
  locationText: 'Location',
  matchedFields: 'Matched on',
  maxDurationMin: 'Time allowed',
  mergedDetails: 'Duplicate',
  maxShiftHours: 'Longest shift, in hours',
  maxShiftMinutes: 'Shift counts up to',
  observedAt: 'Time at this gate',
  observedDetails: 'Details at this gate',
  personCount: 'People',
  photoPaths: 'Photos',
  quotedFeeMinor: 'Fee shown at the gate',
  renewalCount: 'Times raised again',
  reviewedCauses: 'Reviewed for',
  routeName: 'Route',
  safeAt: 'Reported safe',
  safeCount: 'Marked safe',
  signedOutUserIds: 'People signed out',
  siteIds: 'Sites',
  userId: 'Staff member',
  videoPath: 'Video link',
};

export function getRecordTypeLabel(recordType) {
  return RECORD_TYPE_LABELS[recordType] ?? humanizeIdentifier(recordType);
}

export function getActionBadge(action) {
  return ACTION_BADGES[action] ?? { label: humanizeIdentifier(action), tone: 'grey' };
}

export function getFieldLabel(field) {
  return (
    FIELD_LABELS[field] ??
    humanizeIdentifier(field.replace(/^is(?=[A-Z])|(At|Ids?|Minor|Minutes|Min|Sec|M)$/, ''))
  );
}

export function getEntryTitle(entry) {
  return entry.recordName ?? getRecordTypeLabel(entry.recordType);
}
