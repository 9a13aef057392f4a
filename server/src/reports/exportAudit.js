import { assessDeviceTime } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';

import { recordAudit, recordAudits } from '../audit/recordAudit.js';

function buildExportChange(newValues) {
  return { recordType: 'report', action: 'export', newValues };
}

/** The audit log of each exported site gets a row. */
export function recordExport(db, user, { sites, siteLabel }, auditValues) {
  const id = randomUUID();
  const changes = sites.map(({ id: siteId, from, to }) =>
    buildExportChange({ id, siteId, sites: siteLabel, from, to, ...auditValues })
  );
  return recordAudits(db, user, changes);
}

/** `fields` has no roll call ID, so the export is audited even if the roll call is deleted first. */
export function recordRollCallExport(db, user, _id, fields) {
  const exportedAt = assessDeviceTime(fields.exportedAt).at;
  const values = { ...fields, id: randomUUID(), type: 'roll_call', format: 'pdf', exportedAt };
  return recordAudit(db, user, buildExportChange(values));
}
