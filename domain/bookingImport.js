import { MAX_IMPORT_BYTES } from './limits.js';

export const IMPORT_SIZE_MESSAGE = `A file can be at most ${MAX_IMPORT_BYTES / 1024 ** 2} MB. Split it into smaller files.`;

/** The byte-order mark makes Excel open the file, and save it again, as UTF-8. */
export const IMPORT_TEMPLATE =
  '\ufeffName,Host,Purpose,Destination,Date,Time,Phone,Email,Company,Plate,Vehicle type,Booking code\r\n';
