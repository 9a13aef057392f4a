import { MAX_IMPORT_ROW_COUNT } from '@gatebook/domain/limits';

export const bookingImportErrors = {
  import_not_utf8: {
    status: 400,
    field: 'file',
    message: 'This is not a UTF-8 CSV file. In your spreadsheet, choose Save As, then CSV UTF-8.',
  },
  import_unreadable: { status: 400, field: 'file', message: 'This file could not be read' },
  import_empty: { status: 400, field: 'file', message: 'This file has no bookings' },
  import_too_many_rows: {
    status: 413,
    field: 'file',
    message: `A file can have at most ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} bookings. Split it into smaller files.`,
  },
  date_order_required: {
    status: 400,
    field: 'dateOrder',
    message: 'Choose whether the day or the month comes first',
  },
};

/** Makes one row invalid, while the rest of the file is imported. `message` is shown to the user. */
export class RowError extends Error {}
