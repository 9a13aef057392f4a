import { MAX_PDF_ROW_COUNT } from '@gatebook/domain/limits';

export const reportErrors = {
  pdf_too_large: {
    status: 422,
    field: 'format',
    message: `A PDF holds at most ${MAX_PDF_ROW_COUNT.toLocaleString('en')} rows. Choose fewer days or CSV.`,
  },
  exports_busy: {
    status: 429,
    message: 'The server is busy with other reports. Try again in a minute.',
    headers: { 'Retry-After': 60 },
  },
};
