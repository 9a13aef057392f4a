import { IMPORT_KINDS } from '@gatebook/domain/imports';
import { MAX_STAFF_IMPORT_ROW_COUNT } from '@gatebook/domain/limits';
import { canAdministerAccount, canAssignSite } from '@gatebook/domain/roles';
import { normalizeSearchText } from '@gatebook/domain/search';
import { createUserFields } from '@gatebook/domain/userFields';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { generateTemporaryPassword } from '../../accounts/secrets.js';
import { lockAccounts } from '../../accounts/userQueries.js';
import { selectSiteNames } from '../../sites/queries.js';
import { userSchema } from '../../users/schemas.js';
import { addPasswordHash, createUser, updateUser } from '../../users/service.js';
import { readEmail, readWorkPhone } from '../cells/contacts.js';
import { hasNameFields, readFullName } from '../cells/names.js';
import { selectAccountsByEmails } from '../queries.js';
import { listNewRecords, mapNewRows, markRepeatedRecords, markRow } from '../rows.js';
import {
  buildPersonHeaders,
  DIRECTORY_HEADERS,
  EMPLOYED_STATUSES,
  listHeaders,
} from './commonHeaders.js';

const ROLES_BY_PATTERN = [
  [/^(security)?(guard|officer)$|^(security|reception(ist)?)$/, 'guard'],
  [/^(security|shift|site)?supervisor$/, 'supervisor'],
  [/^(site)?admin(istrator)?$/, 'admin'],
];
// An employee number can be typed as 1.042 or 1 042, which is also how some locales show 1042.
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([ .'’]\d{3})+$/;

const { userShape } = createUserFields(z);
const accountSchema = userSchema.pick({
  id: true,
  displayName: true,
  email: true,
  role: true,
  phone: true,
  employeeNumber: true,
  siteIds: true,
});

function readRole(reader) {
  const text = normalizeSearchText(reader.getOptionalText('role') || 'guard');
  const role = ROLES_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1];
  if (role === 'admin')
    reader.addWarning('An administrator can change staff accounts and settings');
  return role ?? reader.rejectValue('role', 'Use Guard, Supervisor or Administrator');
}

function readEmployeeNumber(reader) {
  const text = reader.getIdentifierText('employeeNumber');
  if (GROUPED_DIGITS_PATTERN.test(text)) {
    reader.addWarning(`Check that the spreadsheet did not add the separator in "${text}"`);
  }
  return reader.parseField('employeeNumber', userShape.employeeNumber, text);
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

/** Whether `admin` has created the account, and nobody has used it. */
function canResetPassword(admin, account) {
  const isUnused = account.isActive && account.isPasswordTemporary && !account.hasSignedIn;
  return isUnused && account.createdBy === admin.id && canAdministerAccount(admin, account);
}

/** With `resetPasswords`, a row stays new and its record is the stored account, with its `id`. */
function markExistingAccount(row, account, { user, resetPasswords }) {
  if (!canResetPassword(user, account)) {
    return markRow(
      row,
      'duplicate',
      'An account has this email. Its password can be reset under Staff.'
    );
  }
  if (resetPasswords) {
    const message = 'Already has an account. Only its temporary password changes.';
    return markRow({ ...row, record: accountSchema.parse(account) }, 'new', message);
  }
  const record = { ...row.record, canResetPassword: true };
  return markRow({ ...row, record }, 'duplicate', 'Already has an account, and has not signed in');
}

async function classifyStaffRows(db, parsedRows, context) {
  const rows = markRepeatedRecords(parsedRows, [], {
    buildKey: (account) => account.email,
    describeRow: ({ line }) => `Same email as row ${line}`,
  });
  const emails = listNewRecords(rows).map((account) => account.email);
  const accounts = await selectAccountsByEmails(db, emails);
  const accountsByEmail = new Map(accounts.map((account) => [account.email, account]));
  return mapNewRows(rows, (row) => {
    const account = accountsByEmail.get(row.record.email);
    return account ? markExistingAccount(row, account, context) : row;
  });
}

/** @type {import('./index.js').ImportDefinition} */
export const staffDefinition = {
  ...IMPORT_KINDS.staff,
  operationId: 'importUsers',
  schemaName: 'UserImport',
  recordSchema: accountSchema.extend({
    id: z.guid().optional().meta({ description: 'Set when `resetPasswords` applies.' }),
    temporaryPassword: z.string().optional().meta({
      description: 'Only the response that generates it has it. Only its hash is stored.',
    }),
    canResetPassword: z
      .boolean()
      .optional()
      .meta({ description: 'Set for a duplicate to which `resetPasswords` would apply.' }),
  }),
  optionShape: {
    resetPasswords: z.stringbool('Use true or false').optional().meta({
      description:
        '`true` replaces the temporary password of each listed account that the caller created and that has never signed in. Such a row counts as new.',
    }),
  },
  headers: {
    ...buildPersonHeaders(listHeaders('Employee, Staff, Staff member, Guard, Officer')),
    role: listHeaders('Role, User role, Access level'),
    employeeNumber: listHeaders(`Employee number, Employee ID, Staff number, Staff ID, Emp number,
      Emp ID, Personnel number, Payroll number`),
    sites: listHeaders('Sites, Site, Site name, Assigned site'),
    ...DIRECTORY_HEADERS,
  },
  currentStatuses: EMPLOYED_STATUSES,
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
    employeeNumber: readEmployeeNumber(reader),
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
  classifyRows: classifyStaffRows,
  async saveRecords(db, admin, _siteId, accounts, { credentials }) {
    const records = [];
    for (const [index, account] of accounts.entries()) {
      const { password, passwordHash } = credentials[index];
      const passwordFields = { password, passwordHash, isPasswordTemporary: true };
      if (account.id) await updateUser(db, admin, account.id, passwordFields);
      else await createUser(db, admin, randomUUID(), { ...account, ...passwordFields });
      records.push({ ...account, temporaryPassword: password });
    }
    return { records };
  },
};
