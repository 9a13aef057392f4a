import { pickFields } from '@gatebook/domain/edits';

import { buildCorrectionEdit } from './correctedCreates';
import { RequestError } from '../api/RequestError';
import { createVisit, getVisit, listVisits } from '../api/visits';

export const EDITABLE_VISIT_PATHS = [
  'visitor.fullName',
  'visitor.phone',
  'visitor.email',
  'visitor.company',
  'hostName',
  'hostId',
  'gateNote',
  'purpose',
  'destination',
  'vehicle',
];
// An edit cannot remove these.
const BOOKING_PATHS = ['scheduledAt', 'bookingCode'];

export function buildVisitCorrectionEdit({ body, earlierBodies }) {
  const paths = [...EDITABLE_VISIT_PATHS, ...BOOKING_PATHS.filter((path) => body[path])];
  return buildCorrectionEdit(pickFields(body, paths), earlierBodies);
}

/** The correction's edit renames the saved visitor, also on their other and merged visits. */
async function requireRenamableVisitor(client, { id, siteId, visitor }) {
  const { visitor: savedVisitor, aliasIds = [] } = await getVisit(client, id);
  if (savedVisitor.id === visitor.id) return;
  const { items } = await listVisits(client, { siteId, visitorId: savedVisitor.id, limit: 2 });
  if (items.length === 1 && aliasIds.length === 0) return;
  throw new RequestError({
    status: 409,
    code: 'saved_for_other_visitor',
    message: `This visit had already been saved for ${savedVisitor.fullName}, who has been here before. Register ${visitor.fullName} as a new visit, and discard this change.`,
  });
}

/** Rejects with `duplicate_id` only when an edit can correct the existing visit. */
export async function sendNewVisit(client, { recordId, siteId, payload }, requestOptions) {
  const visit = { ...payload.body, id: recordId, siteId };
  try {
    return await createVisit(client, visit, requestOptions);
  } catch (error) {
    if (error.code === 'duplicate_id') await requireRenamableVisitor(client, visit);
    throw error;
  }
}
