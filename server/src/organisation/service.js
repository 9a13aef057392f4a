import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { ApiError } from '../http/errors.js';
import * as queries from './queries.js';

const recordType = 'organisation';

export async function getOrganisation(db) {
  const { logo, ...organisation } = await queries.findOrganisation(db);
  return { ...organisation, logoUrl: logo && `data:image/jpeg;base64,${logo.toString('base64')}` };
}

function lockOrganisationForEdit(db, user) {
  if (!user.isOrganisationAdmin) throw new ApiError('organisation_admin_required');
  return queries.lockOrganisation(db);
}

export async function updateOrganisation(db, user, _id, edit) {
  const oldValues = await lockOrganisationForEdit(db, user);
  const newValues = { ...oldValues, ...(await checkEdit(db, oldValues, edit)) };
  await queries.updateName(db, newValues.name);
  await recordAudit(db, user, { recordType, action: 'update', oldValues, newValues });
}

async function saveLogo(db, user, action, logo) {
  const oldValues = await lockOrganisationForEdit(db, user);
  await queries.updateLogo(db, logo);
  await recordAudit(db, user, { recordType, action, oldValues, newValues: {} });
}

export function replaceLogo(db, user, _id, { content }) {
  return saveLogo(db, user, 'replace_logo', content);
}

export function removeLogo(db, user) {
  return saveLogo(db, user, 'remove_logo', null);
}
