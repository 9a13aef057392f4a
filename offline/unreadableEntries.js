import { canReadAllSites, hasRole, isSiteMember } from '@gatebook/domain/roles';

/**
 * A stored queue entry that is damaged, has a later format, or whose read throws. It is never sent,
 * overwritten or removed automatically. A field that `text` does not contain is null.
 *
 * @typedef {object} UnreadableEntry
 * @property {string} key
 * @property {number} sequence
 * @property {?string} text The stored value. Null when its read throws.
 * @property {?string} siteId
 * @property {?string} userId
 * @property {?string} userName
 * @property {?string} photoPath Set for an upload.
 */

/** Also works on truncated JSON. */
function findStringField(text, fieldName) {
  return text?.match(new RegExp(`"${fieldName}":"([^"\\\\]+)"`))?.[1] ?? null;
}

/** @returns {UnreadableEntry} */
export function buildUnreadableEntry({ key, sequence, text }) {
  return {
    key,
    sequence,
    text,
    siteId: findStringField(text, 'siteId'),
    userId: findStringField(text, 'userId'),
    userName: findStringField(text, 'userName'),
    photoPath: findStringField(text, 'photoPath'),
  };
}

/** Whether `user` may share and discard `entry`, whose `text` can hold anyone's personal data. */
export function canRecoverEntry(user, { siteId }) {
  if (!siteId) return canReadAllSites(user);
  return hasRole(user, 'supervisor') && isSiteMember(user, siteId);
}
