import { MAX_LINE_LENGTH } from '@gatebook/domain/limits';
import { VEHICLE_TYPES } from '@gatebook/domain/vehicles';
import { createVisitFields } from '@gatebook/domain/visitFields';
import { z } from 'zod';

import { getColumnLabel } from './columns.js';
import { readCsvTable } from './csvTable.js';
import { RowError } from './RowError.js';
import { inferDateOrder, parseSchedule, resolveScheduledAt } from './schedule.js';

const VEHICLE_TYPE_SYNONYMS = new Map([
  ['motorbike', 'motorcycle'],
  ['lorry', 'truck'],
]);
const PLACEHOLDER_PATTERN = /^(\p{Pd}+|\?+|#?n\/a|na|nan|nil|none|null|tba|tbc|tbd)$/iu;
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|ERROR|DIV\/0)!|#+)$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

const { visitorShape, visitShape, bookingCode } = createVisitFields(z);
const bookingSchema = z.object({ visitor: z.object(visitorShape), ...visitShape, bookingCode });

function getFullName({ fullName, firstName, lastName }) {
  return fullName || [firstName, lastName].filter(Boolean).join(' ');
}

function readOptionalCell(cell = '') {
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

function readTextCells(values) {
  return {
    fullName: getFullName(values),
    hostName: values.hostName,
    purpose: values.purpose,
    destination: values.destination,
    // A numeric column adds ".0", which would read as one more digit.
    phone: readOptionalCell(values.phone).replace(/^(\d+)\.00?$/, '$1'),
    email: readOptionalCell(values.email),
    company: readOptionalCell(values.company),
    plate: readOptionalCell(values.plate),
    vehicleType: readOptionalCell(values.vehicleType),
    bookingCode: readOptionalCell(values.bookingCode),
  };
}

function createCellError(column, cell, cause) {
  if (!cell) return new RowError(cause);
  const quotedCell = cell.length <= MAX_LINE_LENGTH ? ` "${cell}"` : '';
  return new RowError(`${getColumnLabel(column)}${quotedCell}: ${cause}`);
}

/** Returns how an earlier program has corrupted the cell, or null. */
function describeCorruption(cell) {
  if (FORMULA_ERROR_PATTERN.test(cell)) return 'Replace this spreadsheet error with the value';
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell)) {
    return 'The spreadsheet shortened this number. Format the column as text and type it again.';
  }
  return /[\ufffd\p{Cc}]/u.test(cell) ? 'A character is unreadable. Type it again.' : null;
}

function buildVehicle({ plate, vehicleType }) {
  if (!plate) return null;
  const typeName = vehicleType.toLowerCase() || 'other';
  const type = VEHICLE_TYPE_SYNONYMS.get(typeName) ?? typeName;
  if (!VEHICLE_TYPES.includes(type)) {
    throw createCellError('vehicleType', vehicleType, `Use one of ${VEHICLE_TYPES.join(', ')}`);
  }
  return { plate, type, colour: null };
}

function describeIncompleteVehicle({ plate, vehicleType }) {
  if (plate && !vehicleType) return 'No vehicle type, so it is saved as Other';
  if (vehicleType && !plate) return 'No plate, so the vehicle is left out';
  return null;
}

function parseBookingFields(cells) {
  for (const [column, cell] of Object.entries(cells)) {
    const corruption = describeCorruption(cell);
    if (corruption) throw createCellError(column, cell, corruption);
  }
  // Each object schema picks its own fields from `cells`.
  const { data, error } = bookingSchema.safeParse({
    ...cells,
    visitor: cells,
    vehicle: buildVehicle(cells),
  });
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw createCellError(path.at(-1), cells[path.at(-1)], message);
}

function parseRow({ line, values, schedule, hasSurplusCells }, options) {
  const cells = readTextCells(values);
  try {
    if (hasSurplusCells) {
      throw new RowError(
        'This row has more values than the header. Put quotes around a value that contains the separator.'
      );
    }
    const booking = {
      ...parseBookingFields(cells),
      scheduledAt: resolveScheduledAt(schedule, options),
    };
    return { line, status: 'new', message: describeIncompleteVehicle(cells), booking };
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    return { line, status: 'invalid', message: error.message, booking: null };
  }
}

/**
 * Parses a CSV file into rows that are `new` or `invalid`.
 *
 * @param {Buffer} file
 * @param {{timezone: string, dateOrder?: 'dmy' | 'mdy'}} options
 */
export function parseBookingFile(file, { timezone, dateOrder: requestedDateOrder }) {
  const table = readCsvTable(file);
  const rows = table.rows.map((row) => ({ ...row, schedule: parseSchedule(row.values) }));
  const dateOrder = requestedDateOrder ?? inferDateOrder(rows);
  return {
    dateOrder,
    ignoredColumns: table.ignoredColumns,
    rows: rows.map((row) => parseRow(row, { timezone, dateOrder })),
  };
}
