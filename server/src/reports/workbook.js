import pg from 'pg';
import writeExcelFile from 'write-excel-file/node';

import { REPORT_DEFINITIONS } from './definitions/index.js';
import { COLORS } from './pdf/theme.js';

const { DATE, NUMERIC, TIMESTAMP } = pg.types.builtins;

const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: COLORS.tint };
// Widths are in characters.
const COLUMN_PADDING = 3;
const MAX_COLUMN_WIDTH = 60;
// Excel's limit, which the joined comments of an incident can exceed.
const MAX_CELL_LENGTH = 32_767;
const TRUNCATION_NOTE = '… The CSV of this report has the rest.';

// A workbook has no timezone, and the library reads a Date's UTC fields.
const CELL_BUILDERS_BY_TYPE = {
  [DATE]: (text) => ({ value: new Date(text), format: 'yyyy-mm-dd' }),
  [TIMESTAMP]: (text) => ({
    value: new Date(`${text.replace(' ', 'T')}Z`),
    format: 'yyyy-mm-dd hh:mm',
  }),
  [NUMERIC]: (text) => ({ value: Number(text), format: (0).toFixed(text.split('.')[1]?.length) }),
};

function truncateText(text) {
  if (text.length <= MAX_CELL_LENGTH) return text;
  return text.slice(0, MAX_CELL_LENGTH - TRUNCATION_NOTE.length).toWellFormed() + TRUNCATION_NOTE;
}

/** A string is stored as text, which a spreadsheet never converts or evaluates. */
function buildCell(value, { dataTypeID }) {
  if (value === null) return null;
  if (CELL_BUILDERS_BY_TYPE[dataTypeID]) return CELL_BUILDERS_BY_TYPE[dataTypeID](value);
  const isMultiline =
    typeof value === 'string' && (value.length > MAX_COLUMN_WIDTH || value.includes('\n'));
  return isMultiline ? { value: truncateText(value), wrap: true } : value;
}

function calculateColumnWidth(header, values) {
  const maxLength = values.reduce(
    (length, value) => Math.max(length, String(value ?? '').length),
    header.length
  );
  return Math.min(maxLength, MAX_COLUMN_WIDTH) + COLUMN_PADDING;
}

/** Yields the file. `fields` are pg's descriptions of the columns, whose SQL types the cells get. */
export async function* renderWorkbook({ type, sites, fields }) {
  const rows = sites.flatMap((site) => site.rows);
  const columns = fields.map(({ name }, index) => {
    const values = rows.map((row) => row[index]);
    return { width: calculateColumnWidth(name, values) };
  });
  const cellRows = [
    fields.map(({ name }) => ({ value: name, ...HEADER_STYLE })),
    ...rows.map((row) => row.map((value, index) => buildCell(value, fields[index]))),
  ];
  const sheet = REPORT_DEFINITIONS[type].recordName;
  yield await writeExcelFile(cellRows, { sheet, columns, stickyRowsCount: 1 }).toBuffer();
}
