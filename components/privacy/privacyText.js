import { REDACTED_TEXT } from '@gatebook/domain/erasure';

import { formatCount } from '../../utils/text';
import { getEntryValues } from '../watchlist/watchlistLabels';

export const MENTION_ERASURE_HINT = `In a ticked record and its history, the words in brackets become ${REDACTED_TEXT}.`;

export function getEntryName(entry) {
  return getEntryValues(entry)[0] ?? 'Watchlist entry';
}

export function listSelectedVisitors({ visitor, otherVisitors }, { otherVisitorIds }) {
  return [visitor, ...otherVisitors.filter(({ id }) => otherVisitorIds.includes(id))];
}

/** Is empty when `visitors` have no open booking and no pass. */
export function describeOpenRecords(visitors) {
  const sumCounts = (field) => visitors.reduce((total, visitor) => total + visitor[field], 0);
  const bookingCount = sumCounts('openBookingCount');
  const passCount = sumCounts('passCount');
  return [
    bookingCount > 0 && `${formatCount(bookingCount, 'open booking')} will be cancelled.`,
    passCount > 0 &&
      `${formatCount(passCount, 'multi-day pass', 'multi-day passes')} will be deleted.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The message of the erasure's confirmation. */
export function describeErasure(preview, selection) {
  const { otherVisitors, watchlistEntries, mentions } = preview;
  const selectedCount = Object.values(selection).flat().length;
  const keptCount =
    otherVisitors.length + watchlistEntries.length + mentions.length - selectedCount;
  const deletedNames = watchlistEntries
    .filter(({ id, status }) => status === 'listed' && selection.watchlistEntryIds.includes(id))
    .map(getEntryName);
  return [
    selectedCount > 0 && `This includes ${formatCount(selectedCount, 'ticked item')}.`,
    deletedNames.length > 0 && `Guards will no longer be warned about ${deletedNames.join('; ')}.`,
    keptCount > 0 && `${formatCount(keptCount, 'unticked item')} will not change.`,
    'It cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The message of a retention policy's confirmation. */
export function describeRetention({ visitorCount, timeEntryCount }) {
  if (visitorCount + timeEntryCount === 0) {
    return 'Nothing is that old yet. Details will be erased as they become due, which cannot be undone.';
  }
  const timeEntries = formatCount(timeEntryCount, 'time entry', 'time entries');
  const erasedRecords = [
    visitorCount > 0 && `the details of ${formatCount(visitorCount, 'visitor')}`,
    timeEntryCount > 0 && `the selfie and position of ${timeEntries}`,
  ];
  return `Starting within the hour, this erases ${erasedRecords.filter(Boolean).join(' and ')}. Others follow each day as they become due. It cannot be undone.`;
}
