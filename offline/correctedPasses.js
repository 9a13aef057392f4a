import { pickFields } from '@gatebook/domain/edits';

import { buildCorrectionEdit } from './correctedCreates';
import { EDITABLE_VISIT_PATHS } from './correctedVisits';
import { RequestError } from '../api/RequestError';
import { createRecurringPass, getRecurringPass } from '../api/recurringPasses';
import { listVisits } from '../api/visits';

const EDITABLE_PATHS = [
  ...EDITABLE_VISIT_PATHS,
  'firstDate',
  'lastDate',
  'weekdays',
  'arrivalTime',
  'groupName',
];

export function buildPassCorrectionEdit({ body, earlierBodies }) {
  return buildCorrectionEdit(pickFields(body, EDITABLE_PATHS), earlierBodies);
}

/** The correction's edit renames the saved holder, and with them their other visits. */
async function requireRenamableHolder(client, { id, siteId, visitor }) {
  const { visitor: holder } = await getRecurringPass(client, id);
  if (holder.id === visitor.id) return;
  const { items: visits } = await listVisits(client, { siteId, visitorId: holder.id });
  if (visits.every((visit) => visit.recurringPassId === id)) return;
  throw new RequestError({
    status: 409,
    code: 'saved_for_other_visitor',
    message: `This pass had already been saved for ${holder.fullName}, who has been here before. Discard this change, delete that pass, and give ${visitor.fullName} a new one.`,
  });
}

/** Rejects with `duplicate_id` only when an edit can correct the existing pass. */
export async function sendNewPass(client, { recordId, siteId, payload }, requestOptions) {
  const pass = { ...payload.body, id: recordId, siteId };
  try {
    return await createRecurringPass(client, pass, requestOptions);
  } catch (error) {
    if (error.code === 'duplicate_id') await requireRenamableHolder(client, pass);
    throw error;
  }
}
