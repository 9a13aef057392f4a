import { randomUUID } from 'node:crypto';

import { importFile, NEXT_YEAR } from '../importFixtures.js';
import { buildListRequest } from './commonValues.js';

function buildImportRequest(site, lines) {
  return {
    body: {
      siteId: site.id,
      columns: '{"fullName":"Name"}',
      defaults: '{"status":"Active"}',
      dateOrder: 'dmy',
      meridiem: 'pm',
      dryRun: 'false',
    },
    file: Buffer.from(lines.join('\n')),
  };
}

export const importRequests = {
  importBookings: ({ site }) =>
    buildImportRequest(site, [
      'Name,Host,Purpose,Destination,Date,Time,Phone,Email,Company,Plate,Vehicle type,Booking code',
      `Jonas Berg,Priya Nair,Audit,Lobby,${NEXT_YEAR}-03-04,09:30,555 0100,jb@example.com,Jurvik,JB 77,Car,CONF-7`,
    ]),
  importHosts: ({ site }) => buildImportRequest(site, ['Name,Room', 'Ingrid Solheim,Level 4']),
  importRecurringPasses: ({ site }) =>
    buildImportRequest(site, [
      'Name,Host,Purpose,Destination,First day,Last day,Days',
      `Tomas Ek,Priya Nair,Repairs,Roof,${NEXT_YEAR}-03-01,${NEXT_YEAR}-03-19,Mon-Fri`,
    ]),
  importWatchlistEntries: ({ site }) =>
    buildImportRequest(site, ['Name,Reason,Last day', `Ilse Korhonen,Theft,${NEXT_YEAR}-03-19`]),
  importUsers: ({ site }) =>
    buildImportRequest(site, ['Name,Email', `Joko Susilo,${randomUUID()}@example.com`]),
  listBookingImports: buildListRequest,
  async undoBookingImport({ guard }) {
    const { importId } = await importFile(guard, 'bookings', [
      'Name,Host,Purpose,Destination,Date,Time,Email',
      `Aino Virtanen,Priya Nair,Audit,Lobby,${NEXT_YEAR}-03-04,09:30,${randomUUID()}@example.com`,
    ]);
    return { params: { id: importId } };
  },
};
