import { applyFields, getChanges, hasChanges } from '@gatebook/domain/edits';
import { formatWeekdays } from '@gatebook/domain/weeklyWindows';

import { buildPassCorrectionEdit, sendNewPass } from './correctedPasses';
import { createDeletionErrorHandler } from './deletionError';
import { createEditCorrection } from './editCorrection';
import { describeVisitFields } from './visitActions';
import * as passesApi from '../api/recurringPasses';
import { recurringPassCollection } from '../caching/recurringPassQueries';
import { formatFullDate } from '../utils/dates';
import { joinParts } from '../utils/text';

// An entry on a pass has no action of its own: it is a `visit.create` with `recurringPassId`.

function describePassFields({ groupName, firstDate, lastDate, weekdays, arrivalTime, ...fields }) {
  return joinParts(
    groupName,
    describeVisitFields(fields),
    firstDate && `First day: ${formatFullDate(firstDate)}`,
    lastDate && `Last day: ${formatFullDate(lastDate)}`,
    weekdays && formatWeekdays(weekdays),
    arrivalTime
  );
}

function buildNewPass({ recordId: id, siteId, createdAt, payload: { body } }) {
  return { ...getChanges(body), id, siteId, createdAt, visitorId: body.visitor.id };
}

function sendPassEdit(client, { recordId, payload: { body } }, options) {
  const request = hasChanges(body)
    ? passesApi.updateRecurringPass(client, recordId, body, options)
    : passesApi.getRecurringPass(client, recordId);
  const message = 'This pass was deleted, so the edit could not be saved';
  return request.catch(createDeletionErrorHandler(message));
}

export const recurringPassActionTypes = {
  'recurringPass.create': {
    collection: recurringPassCollection,
    createsRecord: true,
    isCorrectedByEdit: true,
    sendAction: sendNewPass,
    applyAction: (pass, action) => pass ?? buildNewPass(action),
    getFollowUp: (action, errorCode) =>
      errorCode === 'duplicate_id'
        ? buildUpdatePassAction(buildNewPass(action), buildPassCorrectionEdit(action.payload))
        : null,
    describeAction: ({ payload: { body } }) => ({
      title: `Multi-day pass: ${body.visitor.fullName}`,
      details: describePassFields(body),
    }),
    getCorrection: () => ({ label: 'Correct', screen: 'NewRecurringPass' }),
  },

  'recurringPass.update': {
    collection: recurringPassCollection,
    sendAction: sendPassEdit,
    applyAction: (pass, { payload }) => pass && applyFields(pass, getChanges(payload.body)),
    describeAction: ({ payload: { pass, body } }) => ({
      title: `Edit pass: ${pass.visitor.fullName}`,
      details: joinParts(body.visitor?.fullName, describePassFields(body)),
    }),
    getCorrection: createEditCorrection('EditRecurringPass'),
  },

  'recurringPass.revoke': {
    collection: recurringPassCollection,
    isObsoleteAfterDeletion: true,
    sendAction: (client, { recordId }, options) =>
      passesApi.revokeRecurringPass(client, recordId, options),
    applyAction: (pass, { createdAt }) =>
      pass && { ...pass, revokedAt: pass.revokedAt ?? createdAt },
    describeAction: ({ payload }) => ({ title: `Revoke pass: ${payload.visitorName}` }),
  },

  'recurringPass.delete': {
    collection: recurringPassCollection,
    isObsoleteAfterDeletion: true,
    sendAction: (client, { recordId }, options) =>
      passesApi.deleteRecurringPass(client, recordId, options),
    applyAction: () => undefined,
    describeAction: ({ payload }) => ({ title: `Delete pass: ${payload.visitorName}` }),
  },
};

/** @param {import('../api/schema').NewRecurringPass} body Without `id` and `siteId`; with `visitor.id`. */
export function buildCreatePassAction(passId, body) {
  return { type: 'recurringPass.create', recordId: passId, payload: { body } };
}

export function buildUpdatePassAction(pass, body) {
  return { type: 'recurringPass.update', recordId: pass.id, payload: { pass, body } };
}

export function buildRevokePassAction({ id, visitor }) {
  return { type: 'recurringPass.revoke', recordId: id, payload: { visitorName: visitor.fullName } };
}

export function buildDeletePassAction({ id, visitor }) {
  return { type: 'recurringPass.delete', recordId: id, payload: { visitorName: visitor.fullName } };
}
