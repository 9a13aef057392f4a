import { createHostShape } from '@gatebook/domain/hostFields';
import { IMPORT_KINDS } from '@gatebook/domain/imports';
import { MAX_HOST_COUNT } from '@gatebook/domain/limits';
import { normalizeSearchText } from '@gatebook/domain/search';
import { z } from 'zod';

import { selectSiteHosts } from '../../hosts/queries.js';
import { hostSchema } from '../../hosts/schemas.js';
import { createHosts } from '../../hosts/service.js';
import { ApiError } from '../../http/errors.js';
import { isDuplicatePhone, readEmail, readWorkPhone } from '../cells/contacts.js';
import { hasNameFields, buildNameMatchKey, readFullName } from '../cells/names.js';
import { filterRows, markRepeatedRecords } from '../rows.js';
import {
  buildPersonHeaders,
  DESTINATION_HEADERS,
  DIRECTORY_HEADERS,
  EMPLOYED_STATUSES,
  listHeaders,
} from './commonHeaders.js';

// A host can be a tenant or a team, such as "Berg & Lund".
const SEVERAL_HOSTS_PATTERN = /;/;

const hostShape = createHostShape(z);
const personHeaders = buildPersonHeaders(listHeaders('Host, Employee, Staff, Resident, Tenant'));

/** Two hosts can share a name. The first detail that both have decides. */
function isSameHost(first, second) {
  if (first.email && second.email) return first.email.toLowerCase() === second.email.toLowerCase();
  if (first.phone && second.phone) return isDuplicatePhone(first.phone, second.phone);
  if (!first.destination || !second.destination) return true;
  return normalizeSearchText(first.destination) === normalizeSearchText(second.destination);
}

/** @type {import('./index.js').ImportDefinition} */
export const hostDefinition = {
  ...IMPORT_KINDS.hosts,
  operationId: 'importHosts',
  schemaName: 'HostImport',
  recordSchema: hostSchema.pick({ fullName: true, destination: true, phone: true, email: true }),
  headers: {
    ...personHeaders,
    phone: [...personHeaders.phone, 'Extension', 'Ext', 'Durchwahl'],
    destination: [...DESTINATION_HEADERS, 'Department', 'Abteilung', 'Service', 'Departamento'],
    ...DIRECTORY_HEADERS,
  },
  currentStatuses: EMPLOYED_STATUSES,
  checkRequiredFields: (fields) => ({ fullName: hasNameFields(fields) }),
  readRecord: (reader) => ({
    fullName: readFullName(reader, hostShape.fullName, SEVERAL_HOSTS_PATTERN),
    destination: reader.parseOptionalField('destination', hostShape.destination),
    phone: readWorkPhone(reader),
    email: readEmail(reader),
  }),
  async classifyRows(db, parsedRows, { siteId }) {
    const storedHosts = await selectSiteHosts(db, { siteId });
    const rows = markRepeatedRecords(parsedRows, storedHosts, {
      buildKey: (host) => buildNameMatchKey(host.fullName),
      isSameRecord: isSameHost,
      describeStoredRecord: () => 'Already a host',
    });
    if (storedHosts.length + filterRows(rows, 'new').length > MAX_HOST_COUNT) {
      throw new ApiError('host_limit_reached', { field: 'file' });
    }
    return rows;
  },
  saveRecords: createHosts,
};
