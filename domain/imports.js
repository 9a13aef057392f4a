import { MAX_IMPORT_BYTES } from './limits.js';
import { hasRole } from './roles.js';

export const IMPORT_SIZE_MESSAGE = `A file can be at most ${MAX_IMPORT_BYTES / 1024 ** 2} MB. Split it into smaller files.`;

/** The keys are those of an import request's `columns` and `defaults`. */
export const IMPORT_FIELD_LABELS = {
  fullName: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  phone: 'Phone',
  otherPhone: 'Other phone',
  email: 'Email',
  company: 'Company',
  hostName: 'Host',
  hostFirstName: 'Host first name',
  hostLastName: 'Host last name',
  hostEmail: 'Host email',
  purpose: 'Purpose',
  destination: 'Destination',
  plate: 'Plate',
  vehicleType: 'Vehicle type',
  date: 'Date',
  time: 'Time',
  dateTime: 'Date and time',
  meridiem: 'AM/PM',
  timezone: 'Time zone',
  isAllDay: 'All day',
  bookingCode: 'Booking code',
  gateNote: 'Note for the gate',
  groupName: 'Group',
  firstDate: 'First day',
  lastDate: 'Last day',
  weekdays: 'Days',
  arrivalTime: 'Arrival time',
  reason: 'Reason',
  role: 'Role',
  employeeNumber: 'Employee number',
  sites: 'Sites',
  status: 'Status',
  isCancelled: 'Cancelled',
  isActive: 'Active',
  isBlocked: 'Blocked',
  leavingDate: 'Leaving date',
};

/**
 * `recordKey` is the property of a result's row that holds its record. `requiredFields` and
 * `optionalFields` are the columns of the template; the server accepts further fields.
 */
export const IMPORT_KINDS = {
  bookings: {
    path: '/visits/import',
    role: 'guard',
    recordKey: 'booking',
    singularName: 'booking',
    pluralName: 'bookings',
    requiredFields: ['fullName', 'hostName', 'purpose', 'destination', 'date', 'time'],
    optionalFields: ['phone', 'email', 'company', 'plate', 'vehicleType', 'bookingCode'],
  },
  hosts: {
    path: '/hosts/import',
    role: 'supervisor',
    recordKey: 'host',
    singularName: 'host',
    pluralName: 'hosts',
    requiredFields: ['fullName'],
    optionalFields: ['destination', 'phone', 'email'],
  },
  passes: {
    path: '/recurring-passes/import',
    role: 'guard',
    recordKey: 'pass',
    singularName: 'pass',
    pluralName: 'passes',
    requiredFields: ['fullName', 'hostName', 'purpose', 'destination', 'firstDate', 'lastDate'],
    optionalFields: [
      'groupName',
      'weekdays',
      'arrivalTime',
      'phone',
      'email',
      'company',
      'plate',
      'vehicleType',
    ],
  },
  watchlist: {
    path: '/watchlist-entries/import',
    role: 'supervisor',
    recordKey: 'entry',
    singularName: 'watchlist entry',
    pluralName: 'watchlist entries',
    requiredFields: ['fullName', 'reason'],
    optionalFields: ['phone', 'email', 'plate', 'lastDate'],
  },
  staff: {
    path: '/users/import',
    role: 'admin',
    recordKey: 'account',
    singularName: 'staff member',
    pluralName: 'staff members',
    requiredFields: ['fullName', 'email'],
    optionalFields: ['role', 'phone', 'employeeNumber', 'sites'],
  },
};

export function listFieldLabels(fields) {
  return fields.map((field) => IMPORT_FIELD_LABELS[field]);
}

/** The byte-order mark makes Excel open the file, and save it again, as UTF-8. */
export function buildImportTemplate({ requiredFields, optionalFields }) {
  return `\ufeff${listFieldLabels([...requiredFields, ...optionalFields]).join(',')}\r\n`;
}

export function canUndoImport(user, bookingImport) {
  return bookingImport.createdBy === user.id || hasRole(user, 'supervisor');
}
