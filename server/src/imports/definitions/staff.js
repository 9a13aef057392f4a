import { IMPORT_KINDS } from '@gatebook/domain/imports';
import { MAX_STAFF_IMPORT_ROW_COUNT } from '@gatebook/domain/limits';
import { canAssignSite } from '@gatebook/domain/roles';
import { normalizeSearchText } from '@gatebook/domain/search';
import { createUserFields } from '@gatebook/domain/userFields';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { generateTemporaryPassword } from '../../accounts/secrets.js';
import { lockAccounts } from '../../accounts/userQueries.js';
import { selectSiteNames } from '../../sites/queries.js';
import { userSchema } from '../../users/schemas.js';
import { addPasswordHash, createUser } from '../../users/service.js';
import { readEmail, readWorkPhone } from '../cells/contacts.js';
import { hasNameFields, readFullName } from '../cells/names.js';
import { selectAccountsByEmails } from '../queries.js';
import { listNewRecords, markRepeatedRecords } from '../rows.js';
import { buildPersonHeaders, listHeaders, STATUS_HEADERS } from './commonHeaders.js';

const ROLES_BY_PATTERN = [
  [/^(security)?(guard|officer)$|^(security|reception(ist)?)$/, 'guard'],
  [/^(security|shift|site)?supervisor$/, 'supervisor'],
  [/^(site)?admin(istrator)?$/, 'admin'],
];

const { userShape } = createUserFields(z);

function readRole(reader) {
  const text = normalizeSearchText(reader.getOptionalText('role') || 'guard');
  const role = ROLES_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1];
  if (role === 'admin')
    reader.addWarning('An administrator can change staff accounts and settings');
  return role ?? reader.rejectValue('role', 'Use Guard, Supervisor or Administrator');
}

function readSiteIds(reader, { siteId, assignableSites }) {
  const text = reader.getOptionalText('sites');
  if (!text) return [siteId];
  const findSiteId = (name) => {
    const sites = assignableSites.filter((site) => site.key === normalizeSearchText(name));
    return sites.length === 1 ? sites[0].id : null;
  };
  // The name of one site can contain a separator.
  const names = findSiteId(text) ? [text] : reader.getMultilineText('sites').split(/[,;|\n]+/);
  const siteIds = [...new Set(names.filter(Boolean))].map(findSiteId);
  if (siteIds.length > 0 && !siteIds.includes(null)) return [...new Set(siteIds)].sort();
  return reader.rejectValue('sites', 'Name sites that you administer, or skip this column');
}

async function markExistingAccounts(db, rows) {
  const emails = listNewRecords(rows).map((account) => account.email);
  return markRepeatedRecords(rows, await selectAccountsByEmails(db, emails), {
    buildKey: (account) => account.email,
    describeStoredRecord: () => 'An account has this email. Its password can be reset under Staff.',
    describeRow: ({ line }) => `Same email as row ${line}`,
  });
}

/** @type {import('./index.js').ImportDefinition} */
export const staffDefinition = {
  ...IMPORT_KINDS.staff,
  operationId: 'importUsers',
  schemaName: 'UserImport',
  recordSchema: userSchema
    .pick({
      displayName: true,
      email: true,
      role: true,
      phone: true,
      employeeNumber: true,
      siteIds: true,
    })
    .extend({
      temporaryPassword: z.string().optional().meta({
        description: 'Only the response that creates the account has it. Only its hash is stored.',
      }),
    }),
  headers: {
    ...buildPersonHeaders(listHeaders('Employee, Staff, Staff member, Guard, Officer')),
    role: listHeaders('Role, User role, Access level'),
    employeeNumber: listHeaders(`Employee number, Employee ID, Staff number, Staff ID, Emp number,
      Emp ID, Personnel number, Payroll number`),
    sites: listHeaders('Sites, Site, Site name, Assigned site'),
    ...STATUS_HEADERS,
  },
  maxRowCount: MAX_STAFF_IMPORT_ROW_COUNT,
  async loadLookups(db, admin) {
    const sites = (await selectSiteNames(db)).filter(({ id }) => canAssignSite(admin, id));
    return {
      assignableSites: sites.map(({ id, name }) => ({ id, key: normalizeSearchText(name) })),
    };
  },
  checkRequiredFields: (fields) => ({
    fullName: hasNameFields(fields),
    email: fields.has('email'),
  }),
  readRecord: (reader, context) => ({
    displayName: readFullName(reader, userShape.displayName),
    email: readEmail(reader, userShape.email),
    role: readRole(reader),
    phone: readWorkPhone(reader),
    employeeNumber: reader.parseField(
      'employeeNumber',
      userShape.employeeNumber,
      reader.getIdentifierText('employeeNumber')
    ),
    siteIds: readSiteIds(reader, context),
  }),
  // Hashing is slow, so it precedes the transaction.
  async prepareSave(accounts) {
    const credentials = [];
    while (credentials.length < accounts.length) {
      credentials.push(await addPasswordHash({ password: generateTemporaryPassword() }));
    }
    return { credentials };
  },
  acquireLock: lockAccounts,
  classifyRows: markExistingAccounts,
  async saveRecords(db, admin, _siteId, accounts, { credentials }) {
    const records = [];
    for (const [index, account] of accounts.entries()) {
      const { password, passwordHash } = credentials[index];
      await createUser(db, admin, randomUUID(), {
        ...account,
        passwordHash,
        isPasswordTemporary: true,
      });
      records.push({ ...account, temporaryPassword: password });
    }
    return { records };
  },
};
