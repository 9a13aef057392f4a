import { isSiteMember } from '@gatebook/domain/roles';

import {
  bindTokenToDevice,
  deleteDeviceTokens,
  findTokenDeviceId,
} from '../accounts/tokenQueries.js';
import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logUserChange } from '../changeLog/writeTransaction.js';
import { ApiError } from '../http/errors.js';
import * as queries from './queries.js';

/** Each of the device's sites gets the audit row. */
async function recordDeviceAudit(db, user, device, change) {
  for (const siteId of device.siteIds) {
    await recordAudit(db, user, {
      ...change,
      recordType: 'device',
      oldValues: { ...device, siteId },
    });
  }
}

export async function getDevice(db, user, id) {
  const device = await queries.findDevice(db, id);
  if (!device?.siteIds.some((siteId) => isSiteMember(user, siteId)))
    throw new ApiError('not_found');
  return device;
}

/** A report is neither audited nor in the change feed, since every device repeats it. */
export async function saveDeviceReport(db, _user, id, { tokenHash, report }) {
  await bindTokenToDevice(db, tokenHash, id);
  await queries.upsertDevice(db, id, report);
  // After the upsert, which waits for a concurrent sign-out that deletes the token.
  if ((await findTokenDeviceId(db, tokenHash)) !== id) throw new ApiError('device_mismatch');
  await queries.upsertDeviceSite(db, id, report.siteId);
  await queries.deleteFormerDeviceSites(db, id);
}

export async function updateDevice(db, user, id, edit) {
  const device = await getDevice(db, user, id);
  const { name = device.name } = await checkEdit(db, device, edit);
  await queries.updateDeviceName(db, id, name);
  await recordDeviceAudit(db, user, device, { action: 'update', newValues: { name } });
}

export async function signOutDevice(db, user, id) {
  const device = await getDevice(db, user, id);
  // A user change wakes the device's long poll, which then checks its token.
  for (const userId of await deleteDeviceTokens(db, id)) logUserChange(db, userId);
  await queries.markDeviceSignedOut(db, id);
  const signedOutUserIds = device.users.map((deviceUser) => deviceUser.id);
  await recordDeviceAudit(db, user, device, {
    action: 'sign_out',
    newValues: { signedOutUserIds },
  });
}
