import { IMPORT_KINDS } from '@gatebook/domain/imports';
import { ALL_WEEKDAYS, formatWeekdays } from '@gatebook/domain/weeklyWindows';

import {
  combineDateAndTime,
  formatDate,
  formatFullTimestamp,
  getLocalDate,
} from '../../utils/dates';
import { formatVehicle, ROLE_LABELS } from '../../utils/labels';
import { formatCount, joinParts } from '../../utils/text';

/**
 * An entry of `IMPORT_KINDS`, with how the app shows it.
 *
 * @typedef {object} ImportKind
 * @property {string} name Its key.
 * @property {string} title
 * @property {string} headline
 * @property {(siteTime) => string} getHint
 * @property {(record, siteTime) => {highlight?, summary?, details: string[]}} describeRecord
 * @property {(newRecords, siteTime) => string | false} [getWarning]
 * @property {(newCount: number, options) => string} getSaveLabel
 * @property {string} savedLabel
 * @property {boolean} [canUndo]
 * @property {boolean} [hasPasswords]
 */

function describeVisit({
  visitor,
  hostName,
  purpose,
  destination,
  vehicle,
  bookingCode,
  gateNote,
}) {
  return {
    summary: joinParts(`Host: ${hostName}`, purpose, destination),
    details: [
      bookingCode && `Code ${bookingCode}`,
      visitor.company,
      visitor.phone,
      visitor.email,
      formatVehicle(vehicle),
      gateNote,
    ],
  };
}

const VIEWS_BY_KIND = {
  bookings: {
    title: 'Import bookings',
    headline: 'Book a list of visitors from a spreadsheet',
    getHint: ({ today }) =>
      `Write dates like ${today} and times like 14:30, in the local time at this site.`,
    describeRecord: (booking, { timezone }) => ({
      ...describeVisit(booking),
      highlight: formatFullTimestamp(booking.scheduledAt, timezone),
    }),
    getWarning(bookings, { today, timezone }) {
      const todayStartAt = combineDateAndTime(today, '00:00', timezone);
      const pastCount = bookings.filter(({ scheduledAt }) => scheduledAt < todayStartAt).length;
      return (
        pastCount > 0 && `${formatCount(pastCount, 'booking is', 'bookings are')} for a past date`
      );
    },
    getSaveLabel: (newCount) => `Book ${formatCount(newCount, 'visit')}`,
    savedLabel: 'Booked',
    canUndo: true,
  },
  hosts: {
    title: 'Import hosts',
    headline: 'Add a list of hosts from a spreadsheet',
    getHint: () => 'With their emails, a list of bookings can name each host by email.',
    describeRecord: (host) => ({ summary: host.destination, details: [host.phone, host.email] }),
  },
  passes: {
    title: 'Import passes',
    headline: 'Give a group multi-day passes from a spreadsheet',
    getHint: ({ today }) =>
      `Write dates like ${today} and days like Mon-Fri. A list of names is enough: you can type the rest once for everyone.`,
    describeRecord: (pass, { today }) => ({
      ...describeVisit(pass),
      highlight: joinParts(
        pass.groupName,
        `${formatDate(pass.firstDate, today)} to ${formatDate(pass.lastDate, today)}`,
        formatWeekdays(pass.weekdays ?? ALL_WEEKDAYS),
        pass.arrivalTime
      ),
    }),
    getWarning: (passes) =>
      passes.filter((pass) => !pass.groupName).length > 1 &&
      'To check these people in together, give them a Group under Choose columns',
  },
  watchlist: {
    title: 'Import watchlist',
    headline: 'Add watchlist entries from a spreadsheet',
    getHint: () =>
      'A phone, email or plate can replace the name. An entry without a last day never expires.',
    describeRecord: ({ reason, expiresAt, phone, email, plate }, { today, timezone }) => ({
      highlight: expiresAt
        ? `Until ${formatDate(getLocalDate(expiresAt, timezone), today)}`
        : 'No expiry',
      summary: reason,
      details: [phone, email, plate],
    }),
  },
  staff: {
    title: 'Import staff',
    headline: 'Add staff accounts from a spreadsheet',
    getHint: () =>
      'Without a role or sites, each person is a guard at this site. Each gets a temporary password, which you see only once.',
    describeRecord: ({ role, email, employeeNumber, phone }) => ({
      highlight: ROLE_LABELS[role],
      summary: email,
      details: [employeeNumber, phone],
    }),
    getSaveLabel: (newCount, { resetPasswords }) =>
      resetPasswords
        ? `Get ${formatCount(newCount, 'password')}`
        : `Add ${formatRecordCount(IMPORT_KINDS.staff, newCount)}`,
    hasPasswords: true,
  },
};

export function formatRecordCount({ singularName, pluralName }, count) {
  return formatCount(count, singularName, pluralName);
}

/** @returns {ImportKind} */
export function getImportKind(name) {
  return {
    name,
    ...IMPORT_KINDS[name],
    getSaveLabel: (newCount) => `Add ${formatRecordCount(IMPORT_KINDS[name], newCount)}`,
    savedLabel: 'Added',
    ...VIEWS_BY_KIND[name],
  };
}
