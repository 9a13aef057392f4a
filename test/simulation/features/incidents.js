import { canCloseIncident, canEditIncident, INCIDENT_SEVERITIES } from '@gatebook/domain/incidents';
import { randomUUID } from 'node:crypto';

import { incidentCollection } from '../../../caching/incidentQueries';
import { INCIDENT_FIELDS } from '../../../dev/sampleData/incidents';
import {
  buildAddCommentAction,
  buildCloseIncidentAction,
  buildCreateIncidentAction,
  buildUpdateIncidentAction,
} from '../../../offline/incidentActions';
import { isConfirmed } from '../Sequence';
import { getUser } from '../simulatedSite';

async function createRecords(sequence) {
  sequence.incidentId = randomUUID();
  sequence.comments = [];
  const actionInput = buildCreateIncidentAction(sequence.incidentId, INCIDENT_FIELDS);
  await sequence.devices[0].submitAction(actionInput);
}

function findIncident({ incidentId }, device, isAllowed) {
  return device
    .getVisibleRecords(incidentCollection)
    .find((incident) => incident.id === incidentId && isAllowed(getUser(device), incident));
}

async function editIncident(sequence, { device, pickOption }) {
  const incident = findIncident(sequence, device, canEditIncident);
  if (!incident) return;
  const severity = pickOption(INCIDENT_SEVERITIES);
  const description = `${incident.description}, police ref ${sequence.getNextNumber()}`;
  const fields = pickOption([{ description }, { severity }, { description, severity }]);
  const edit = sequence.buildEdit(device, incident, fields);
  await isConfirmed(device.submitAction(buildUpdateIncidentAction(incident, edit)));
}

async function closeIncident(sequence, { device }) {
  const incident = findIncident(sequence, device, canCloseIncident);
  if (incident) await isConfirmed(device.submitAction(buildCloseIncidentAction(incident)));
}

async function addComment(sequence, { device }) {
  const incident = findIncident(sequence, device, () => true);
  if (!incident) return;
  const comment = { id: randomUUID(), text: `Update ${sequence.getNextNumber()}` };
  await device.submitAction(buildAddCommentAction(incident, comment));
  sequence.comments.push({ ...comment, authorId: getUser(device).id });
}

function expectCommentsToBeKept({ incidentId, comments }, { records }) {
  const storedComments = records.incidents.find(({ id }) => id === incidentId).comments;
  const findStoredComment = ({ id }) => storedComments.find((comment) => comment.id === id);
  expect(comments.map(findStoredComment)).toMatchObject(comments);
}

export const incidentFeature = {
  collections: [
    { collection: incidentCollection, isInWorkingSet: (incident) => incident.status === 'open' },
  ],
  typedFieldNames: ['description', 'severity'],
  createRecords,
  steps: {
    editIncident: { weight: 6, runStep: editIncident },
    closeIncident: { weight: 1, runStep: closeIncident },
    addComment: { weight: 4, runStep: addComment },
  },
  invariants: [expectCommentsToBeKept],
};
