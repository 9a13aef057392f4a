import { normalizeSearchText } from '@gatebook/domain/search';

import { ApiError } from '../http/errors.js';

/** The headers of each column. The first is the standard one, which takes priority. */
const COLUMN_HEADERS = {
  fullName: ['Name', 'Full name', 'Visitor', 'Visitor name', 'Guest', 'Guest name'],
  firstName: ['First name', 'Given name', 'Forename', 'Visitor first name'],
  lastName: ['Last name', 'Surname', 'Family name', 'Visitor last name'],
  hostName: ['Host', 'Host name'],
  purpose: ['Purpose', 'Purpose of visit', 'Visit purpose', 'Reason', 'Reason for visit'],
  destination: ['Destination'],
  date: ['Date', 'Visit date', 'Arrival date', 'Start date', 'Scheduled date'],
  time: ['Time', 'Visit time', 'Arrival time', 'Start time', 'Scheduled time'],
  dateTime: ['Date and time', 'Date time', 'Scheduled', 'Scheduled at', 'Arrival', 'When'],
  phone: ['Phone', 'Phone number', 'Mobile', 'Mobile number', 'Telephone', 'Tel', 'Visitor phone'],
  email: ['Email', 'Email address', 'Visitor email'],
  company: ['Company', 'Company name', 'Organisation', 'Organization'],
  plate: [
    'Plate',
    'Plate number',
    'Number plate',
    'Licence plate',
    'License plate',
    'Vehicle plate',
  ],
  vehicleType: ['Vehicle type'],
  bookingCode: ['Booking code', 'Booking reference', 'Code'],
};

/** Also drops a note such as "(optional)". */
function normalizeHeader(header) {
  return normalizeSearchText(header.replace(/\((optional|required)\)/i, ''));
}

const COLUMNS_BY_HEADER = new Map(
  Object.entries(COLUMN_HEADERS).flatMap(([column, headers]) =>
    headers.map((header, index) => [normalizeHeader(header), { column, isStandard: index === 0 }])
  )
);

export function getColumnLabel(column) {
  return COLUMN_HEADERS[column][0];
}

/** Returns `{column, isStandard, header, index}` for each cell that is a known header. */
export function matchHeaders(cells) {
  return cells.flatMap((header, index) => {
    const match = header && COLUMNS_BY_HEADER.get(normalizeHeader(header));
    return match ? [{ ...match, header, index }] : [];
  });
}

function findColumnIndex(matches, column) {
  const candidates = matches.filter((match) => match.column === column);
  const standardCandidates = candidates.filter((match) => match.isStandard);
  const [first, second] = standardCandidates.length > 0 ? standardCandidates : candidates;
  if (second) {
    throw new ApiError('import_unreadable', {
      message: `The columns "${first.header}" and "${second.header}" mean the same. Rename or remove one.`,
    });
  }
  return first.index;
}

function requireColumns(columns) {
  const hasNameParts = columns.has('firstName') && columns.has('lastName');
  const missingLabels = [
    !columns.has('fullName') && !hasNameParts && 'Name (or First name and Last name)',
    ...['hostName', 'purpose', 'destination']
      .filter((column) => !columns.has(column))
      .map(getColumnLabel),
    !columns.has('date') && !columns.has('dateTime') && 'Date',
  ].filter(Boolean);
  if (missingLabels.length > 0) {
    throw new ApiError('import_unreadable', {
      message: `The header row has no column for: ${missingLabels.join(', ')}`,
    });
  }
  // Beside "Surname", a "Name" column may hold either the first name or the full name.
  if (columns.has('firstName') !== columns.has('lastName')) {
    throw new ApiError('import_unreadable', {
      message: 'Use either one Name column, or both First name and Last name',
    });
  }
}

/** Returns a Map of cell indexes by column, or throws when a column is missing or repeated. */
export function resolveColumnIndexes(headerCells) {
  const matches = matchHeaders(headerCells);
  const columns = new Set(matches.map((match) => match.column));
  requireColumns(columns);
  return new Map([...columns].map((column) => [column, findColumnIndex(matches, column)]));
}
