import {
  getChanges,
  listConflictPaths,
  listOutdatedPaths,
  pickFields,
} from '@gatebook/domain/edits';
import { hasRole, isSiteMember } from '@gatebook/domain/roles';

export function throwApiError(status, code, message, field, conflict) {
  throw Object.assign(new Error(message), { status, code, field, conflict });
}

export function throwNotFoundError() {
  throwApiError(404, 'not_found', 'This record no longer exists');
}

export function throwRoleError() {
  throwApiError(403, 'role_not_allowed', 'Your role does not allow this');
}

export function requireRole(user, role) {
  if (!hasRole(user, role)) throwRoleError();
}

export function requireSiteMember(user, siteId) {
  if (siteId && !isSiteMember(user, siteId)) {
    throwApiError(403, 'site_not_allowed', 'You are not assigned to this site', 'siteId');
  }
}

export function parseBody(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error)
    throwApiError(400, 'invalid_input', error.issues[0].message, error.issues[0].path.join('.'));
  return data;
}

/** Returns the fields that `edit` changes. The fake has no audit log, so a conflict names nobody. */
export function checkEdit(record, edit) {
  const [field] = listConflictPaths(record, edit);
  if (!field) return getChanges(edit);
  const message = 'Not saved: this was changed after you last saw it';
  const currentValues = pickFields(record, listOutdatedPaths(record, edit));
  return throwApiError(409, 'edit_conflict', message, field, { currentValues });
}
