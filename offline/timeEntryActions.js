import { TIME_ENTRY_KIND_LABELS } from '@gatebook/domain/timeEntries';

import { createDelayedFollowUp } from './delayedFollowUp';
import { createUploadType } from './uploadType';
import { createTimeEntry } from '../api/timeEntries';
import { latestTimeEntryCollection } from '../caching/timeEntryQueries';

export const timeEntryActionTypes = {
  'timeEntry.create': {
    collection: latestTimeEntryCollection,
    createsRecord: true,
    uploadType: 'timeEntry.addPhoto',
    sendAction: (client, { recordId, siteId, payload }, options) =>
      createTimeEntry(client, { ...payload.body, id: recordId, siteId }, options),
    applyAction: (entry, { recordId, siteId, userId, payload }) =>
      entry ?? { ...payload.body, id: recordId, siteId, userId },
    describeAction: ({ payload: { body } }) => ({
      title: TIME_ENTRY_KIND_LABELS[body.kind],
      details: body.overrideReason,
    }),
    getFollowUp: createDelayedFollowUp(['already_clocked_in', 'not_clocked_in']),
    getCorrection: ({ lastError }) =>
      lastError?.field === 'overrideReason'
        ? { label: 'Add a reason', screen: 'OverrideReason' }
        : null,
  },

  'timeEntry.addPhoto': createUploadType({
    collection: latestTimeEntryCollection,
    ownerField: 'timeEntryId',
    addPhoto: (entry, photoPath) => ({ ...entry, photoPath }),
  }),
};

/** @param {import('../api/schema').NewTimeEntry} body Without `id` and `siteId`; with `at`. */
export function buildCreateTimeEntryAction(timeEntryId, body) {
  return { type: 'timeEntry.create', recordId: timeEntryId, payload: { body } };
}
