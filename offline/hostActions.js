import { CONTACT_OUTCOME_LABELS } from '@gatebook/domain/hosts';

import { recordHostContactAttempt } from '../api/hosts';
import { visitCollection } from '../caching/visitQueries';

export const hostActionTypes = {
  'visit.contactHost': {
    collection: visitCollection,
    isObsoleteAfterDeletion: true,
    sendAction: (client, { recordId, payload }, options) =>
      recordHostContactAttempt(client, recordId, payload.body, options),
    applyAction(visit, { payload: { body }, userId, userName }) {
      const attempts = visit?.hostContactAttempts ?? [];
      if (!visit || attempts.some(({ id }) => id === body.id)) return visit;
      const attempt = { ...body, guardId: userId, guardName: userName };
      return { ...visit, hostContactAttempts: [...attempts, attempt] };
    },
    describeAction: ({ payload: { visitorName, body } }) => ({
      title: `Host of ${visitorName}`,
      details: CONTACT_OUTCOME_LABELS[body.outcome],
    }),
  },
};

/** @param {import('../api/schema').NewHostContactAttempt} body With its `id`. */
export function buildContactHostAction(visit, body) {
  return {
    type: 'visit.contactHost',
    recordId: visit.id,
    payload: { visitorName: visit.visitor.fullName, body },
  };
}
