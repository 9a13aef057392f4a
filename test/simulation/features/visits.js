import { calculateCheckOut, canDeleteVisit, canEditVisit } from '@gatebook/domain/visits';

import { expectArrivalsToBeOnSiteOnce, expectFeesToBeQuotedOrReviewed } from './visitInvariants';
import { parkingRuleCollection } from '../../../caching/parkingRuleQueries';
import { visitCollection } from '../../../caching/visitQueries';
import { visitorCollection } from '../../../caching/visitorQueries';
import { buildBooking, SAMPLE_CAR } from '../../../dev/sampleData/visitBuilders';
import {
  buildCancelVisitAction,
  buildCheckInAction,
  buildCheckOutAction,
  buildDeleteVisitAction,
  buildUpdateVisitAction,
} from '../../../offline/visitActions';
import { compareAscending } from '../../../utils/comparators';
import { buildWalkInAction } from '../../support/visitActionSteps';
import { isConfirmed } from '../Sequence';
import { getUser } from '../simulatedSite';

const isExpected = (visit) => visit.status === 'expected';
export const isOnSite = (visit) => visit.status === 'on_site';
const isOpen = (visit) => isExpected(visit) || isOnSite(visit);

/** Two booked visitors, and a returning one without a booking. */
async function createRecords(sequence) {
  const { site, supervisor, nameSuffix } = sequence;
  sequence.visitorIds = [];
  const returningVisitor = {
    siteId: site.id,
    fullName: `Noemí Díaz ${nameSuffix}`,
    phone: '555 0100',
  };
  const [firstBooking, secondBooking, { id }] = await Promise.all([
    supervisor.post('/visits', buildBooking(site, `Jonas Berg ${nameSuffix}`)),
    supervisor.post(
      '/visits',
      buildBooking(site, `Kofi Mensah ${nameSuffix}`, { vehicle: SAMPLE_CAR })
    ),
    supervisor.post('/visitors', returningVisitor),
  ]);
  sequence.bookedVisitorIds = [firstBooking.visitorId, secondBooking.visitorId];
  sequence.returningVisitorId = id;
  sequence.visitorIds.unshift(...sequence.bookedVisitorIds, id);
  sequence.observations = [];
}

/** The sequence's visits that `device` shows, in an order that does not depend on their IDs. */
export function listVisits({ visitorIds }, device, matchesVisit) {
  return device
    .getVisibleRecords(visitCollection)
    .filter((visit) => visitorIds.includes(visit.visitorId) && matchesVisit(visit))
    .sort(compareAscending((visit) => `${visit.visitor.fullName} ${visit.checkInAt}`));
}

/** One new value for each of three fields. */
function buildNewValues(sequence, pickOption) {
  const number = sequence.getNextNumber();
  const vehicle = { plate: `WW ${number}`, type: pickOption(['van', 'car']), colour: null };
  return { destination: `Level ${number}`, vehicle, phone: `555 020${number}` };
}

export async function submitObservation(sequence, device, actionInput, observation) {
  const isClockCorrect = sequence.getClockErrorMs(device) === 0;
  if (!(await isConfirmed(device.submitAction(actionInput)))) return;
  sequence.observations.push({
    ...observation,
    visitorId: sequence.getPersonId(observation.visitorId),
    userId: getUser(device).id,
    isClockCorrect,
  });
}

async function checkInVisitor(sequence, { device, pickRecord, pickOption }) {
  const visit = pickRecord(listVisits(sequence, device, isExpected));
  if (!visit) return;
  const { destination, vehicle } = buildNewValues(sequence, pickOption);
  const edit = sequence.buildEdit(device, visit, {
    destination: visit.destination,
    vehicle: visit.vehicle,
    ...pickOption([{}, { vehicle }, { destination }]),
  });
  const actionInput = buildCheckInAction(visit, { ...edit, checkInAt: device.getTimestamp() });
  const observation = { kind: 'arrival', visitorId: visit.visitorId };
  await submitObservation(sequence, device, actionInput, observation);
}

export async function checkOutVisitor(
  sequence,
  { device, pickRecord },
  visitorIds = sequence.visitorIds
) {
  const visit = pickRecord(listVisits({ visitorIds }, device, isOnSite));
  if (!visit) return;
  const rules = device.getVisibleRecords(parkingRuleCollection);
  const rule = rules.find(({ vehicleType }) => vehicleType === visit.vehicle?.type) ?? null;
  const checkOutAt = device.getTimestamp();
  await submitObservation(sequence, device, buildCheckOutAction(visit, checkOutAt, rule), {
    kind: 'departure',
    visitorId: visit.visitorId,
    shownFeeMinor: calculateCheckOut(visit, checkOutAt, rule).parkingFeeMinor,
  });
}

async function registerFromSuggestion(sequence, { device, pickOption }, visitorId) {
  const { id, fullName, phone } = device
    .getVisibleRecords(visitorCollection)
    .find((visitor) => visitor.id === visitorId);
  const newPhone = pickOption([phone, buildNewValues(sequence, pickOption).phone]);
  const seenFields = { visitor: { id, fullName, phone } };
  const fields = { visitor: { id, fullName, phone: newPhone } };
  const { expectedValues } = sequence.buildEdit(device, seenFields, fields);
  const actionInput = buildWalkInAction(device, fullName, { ...fields, expectedValues });
  await submitObservation(sequence, device, actionInput, { kind: 'arrival', visitorId });
}

// These walk-ins always create a visit, so neither step registers a visitor who may have an open one.

async function registerReturningVisitor(sequence, choices) {
  const { observations, returningVisitorId } = sequence;
  if (observations.some(({ visitorId }) => visitorId === returningVisitorId)) return;
  await registerFromSuggestion(sequence, choices, returningVisitorId);
}

/** The visitor's booking is cancelled, deleted or used, and an offline gate may still show it. */
async function registerBookedVisitor(sequence, choices) {
  const { device, pickRecord } = choices;
  const visitorId = pickRecord(sequence.bookedVisitorIds);
  const hasOpenVisit = () =>
    listVisits(sequence, device, isOpen).some((visit) => visit.visitorId === visitorId);
  if (hasOpenVisit()) return;
  await device.goOnline();
  await device.stores.sync.pullChanges();
  if (!hasOpenVisit()) await registerFromSuggestion(sequence, choices, visitorId);
}

async function editVisit(sequence, { device, pickRecord, pickOption }) {
  const isEditable = (visit) => canEditVisit(getUser(device), visit);
  const visit = pickRecord(listVisits(sequence, device, isEditable));
  if (!visit) return;
  const { destination, vehicle, phone } = buildNewValues(sequence, pickOption);
  const fields = pickOption([{ destination }, { vehicle }, { visitor: { phone } }]);
  const edit = sequence.buildEdit(device, visit, fields);
  await isConfirmed(device.submitAction(buildUpdateVisitAction(visit, edit)));
}

/** The Visitors screen needs a connection, so the supervisor's own API session does this. */
async function editReturningVisitor(sequence, { pickOption }) {
  const { supervisor, devices, returningVisitorId } = sequence;
  const visitor = await supervisor.get(`/visitors/${returningVisitorId}`);
  const { phone } = buildNewValues(sequence, pickOption);
  const edit = sequence.buildEdit(devices.at(-1), visitor, { phone });
  await supervisor.patch(`/visitors/${returningVisitorId}`, edit);
}

async function cancelBooking(sequence, { device, pickRecord }) {
  const visit = pickRecord(listVisits(sequence, device, isExpected));
  if (visit) await isConfirmed(device.submitAction(buildCancelVisitAction(visit)));
}

async function deleteVisit(sequence, { device, pickRecord }) {
  const isDeletable = (visit) => canDeleteVisit(getUser(device), visit);
  const visit = pickRecord(listVisits(sequence, device, isDeletable));
  if (visit) await isConfirmed(device.submitAction(buildDeleteVisitAction(visit)));
}

export const visitFeature = {
  collections: [
    { collection: visitCollection, isInWorkingSet: isOpen },
    { collection: visitorCollection },
  ],
  typedFieldNames: ['destination', 'vehicle', 'phone'],
  createRecords,
  steps: {
    checkInVisitor: { weight: 12, runStep: checkInVisitor },
    checkOutVisitor: { weight: 15, runStep: checkOutVisitor },
    registerReturningVisitor: { weight: 2, runStep: registerReturningVisitor },
    registerBookedVisitor: { weight: 2, runStep: registerBookedVisitor },
    editVisit: { weight: 10, runStep: editVisit },
    editReturningVisitor: { weight: 1, runStep: editReturningVisitor },
    cancelBooking: { weight: 2, runStep: cancelBooking },
    deleteVisit: { weight: 2, runStep: deleteVisit },
  },
  invariants: [expectArrivalsToBeOnSiteOnce, expectFeesToBeQuotedOrReviewed],
};
