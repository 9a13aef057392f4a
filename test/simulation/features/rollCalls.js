import { isOnSite, listVisits } from './visits';
import { rollCallCollection, rollCallEntryCollection } from '../../../caching/rollCallQueries';
import { visitCollection } from '../../../caching/visitQueries';
import { listSiteItems } from '../../../dev/localServer/apiSession';
import { buildWalkIn } from '../../../dev/sampleData/visitBuilders';
import { buildEvacuationResult, getEvacuationState } from '../../../offline/evacuations';
import { listPeopleOnSite } from '../../../offline/peopleOnSite';
import { buildCheckOutAction } from '../../../offline/visitActions';
import { compareAscending } from '../../../utils/comparators';
import { buildWalkInAction } from '../../support/visitActionSteps';
import { isConfirmed } from '../Sequence';
import { getUser } from '../simulatedSite';

const compareIds = compareAscending((record) => record.id);

/** Each sequence starts without an evacuation, and with one visitor on site. */
async function createRecords(sequence) {
  const { site, supervisor, devices, nameSuffix } = sequence;
  for (const { id } of devices[0].getVisibleRecords(rollCallCollection)) {
    await supervisor.delete(`/roll-calls/${id}`);
  }
  const visit = await supervisor.post('/visits', buildWalkIn(site, `Amara Okafor ${nameSuffix}`));
  sequence.onSiteVisitorId = visit.visitorId;
  sequence.startedRollCalls = [];
  sequence.marks = [];
}

async function fetchRecords({ supervisor }) {
  const summaries = await listSiteItems(supervisor, '/evacuations');
  const fetchEvacuation = ({ id }) => supervisor.get(`/evacuations/${id}`);
  return { evacuations: await Promise.all(summaries.map(fetchEvacuation)) };
}

function getRecordsById(device, collection) {
  return new Map(device.getVisibleRecords(collection).map((record) => [record.id, record]));
}

function getDeviceState(device) {
  return getEvacuationState({
    rollCalls: getRecordsById(device, rollCallCollection),
    startedIds: device.stores.rollCalls.getState().startedIds,
    userId: getUser(device).id,
    now: device.getTimestamp(),
  });
}

function buildDeviceResult(device, evacuation, peopleOnSite) {
  return buildEvacuationResult(evacuation, {
    feedEntries: getRecordsById(device, rollCallEntryCollection),
    visits: device.getVisibleRecords(visitCollection),
    peopleOnSite,
    timeEntries: [],
  });
}

/** Omits the visitors of earlier sequences. */
function listPersonIds({ onSiteVisitorId, visitorIds }) {
  return [onSiteVisitorId, ...visitorIds];
}

function listVisitorsOnSite(sequence, device) {
  const visits = listVisits({ visitorIds: listPersonIds(sequence) }, device, isOnSite);
  return listPeopleOnSite({ siteId: sequence.site.id, visits, staffOnShift: [], actions: [] });
}

/** The request fields of the buttons that the start screen offers. Join is the usual choice. */
function listStartOptions({ evacuationToJoin, ownEvacuation }) {
  const startAgain = { isNewEvacuation: true };
  if (!evacuationToJoin) return [ownEvacuation ? startAgain : {}];
  const join = { evacuationId: evacuationToJoin.id };
  return ownEvacuation ? [join] : [join, join, startAgain];
}

async function startRollCall(sequence, { device, pickOption }) {
  const { rollCalls, outbox } = device.stores;
  const fields = pickOption(listStartOptions(getDeviceState(device)));
  await rollCalls.startRollCall(fields, listVisitorsOnSite(sequence, device));
  const [id] = rollCalls.getState().startedIds;
  sequence.startedRollCalls.push({ id, guardId: getUser(device).id });
  await outbox.processQueue();
}

/** Marks a missing person as safe, or withdraws the mark of a safe one. */
async function toggleMark(sequence, choices) {
  const { device, pickRecord } = choices;
  const { rollCalls, outbox } = device.stores;
  if (!rollCalls.getOwnRollCall()) {
    await startRollCall(sequence, choices);
    // A response can have corrected the clock, which leaves a rounding error.
    sequence.advanceClocks();
  }
  const { ownRollCall, ownEvacuation } = getDeviceState(device);
  if (!ownRollCall) return;
  const peopleOnSite = listVisitorsOnSite(sequence, device);
  const { people } = buildDeviceResult(device, ownEvacuation, peopleOnSite);
  const person = pickRecord(
    listPersonIds(sequence).flatMap((personId) => people.filter(({ id }) => id === personId))
  );
  if (!person) return;
  sequence.marks.push({
    personId: sequence.getPersonId(person.id),
    rollCallId: ownRollCall.id,
    isSafe: !person.safeAt,
    timeMs: sequence.timeMs,
    isClockCorrect: sequence.getClockErrorMs(device) === 0,
  });
  await (person.safeAt ? rollCalls.withdrawMark(person) : rollCalls.markSafe(person));
  await rollCalls.addArrivals(peopleOnSite);
  await outbox.processQueue();
}

/** The visitor leaves and returns, which cancels their earlier marks. */
async function checkInAgain(sequence, { device }) {
  const visitorId = sequence.onSiteVisitorId;
  const [visit] = listVisits({ visitorIds: [visitorId] }, device, isOnSite);
  if (!visit) return;
  const { id, fullName, phone } = visit.visitor;
  const isClockCorrect = sequence.getClockErrorMs(device) === 0;
  sequence.observations.push({ kind: 'arrival', visitorId, isClockCorrect });
  const actionInputs = [
    buildCheckOutAction(visit, device.getTimestamp(), null),
    buildWalkInAction(device, fullName, { visitor: { id, fullName, phone } }),
  ];
  for (const actionInput of actionInputs) await isConfirmed(device.submitAction(actionInput));
}

async function finishRollCall(sequence, { device }) {
  const { rollCalls, outbox } = device.stores;
  if (!rollCalls.getOwnRollCall()) return;
  await rollCalls.finishRollCall(listVisitorsOnSite(sequence, device));
  await outbox.processQueue();
}

function expectRollCallsToArriveUnderTheirAuthors({ devices, startedRollCalls }, { records }) {
  const storedRollCalls = [...records[rollCallCollection.name]].sort(compareIds);
  const unsentActions = devices.flatMap((device) => device.getActions());

  expect(storedRollCalls).toMatchObject([...startedRollCalls].sort(compareIds));
  expect(unsentActions.filter(({ type }) => type.startsWith('rollCall.'))).toEqual([]);
}

function pickResultFields({ id, endedAt, personCount, safeCount, people }) {
  return { id, endedAt, personCount, safeCount, people: [...people].sort(compareIds) };
}

/** Omits the arrivals that no roll call lists yet, which a device also shows as missing. */
function expectDeviceResultsToEqualServer({ devices }, { records }) {
  const serverResults = records.evacuations.map(pickResultFields).sort(compareIds);
  for (const device of devices) {
    const { evacuations } = getDeviceState(device);
    const results = evacuations.map((evacuation) => buildDeviceResult(device, evacuation, []));

    expect(results.map(pickResultFields).sort(compareIds)).toEqual(serverResults);
  }
}

function listCheckInTimesMs(visits, personId, { endedAt }) {
  return visits
    .filter(({ visitorId, checkInAt }) => visitorId === personId && checkInAt)
    .filter(({ checkInAt }) => !endedAt || checkInAt <= endedAt)
    .map(({ checkInAt }) => Date.parse(checkInAt));
}

/** Uses the order of the steps. After a wrong clock, the server knows it only within a roll call. */
function hasValidMark(sequence, { evacuation, visitorId: id, visits }) {
  const personId = sequence.getPersonId(id);
  const rollCallIds = evacuation.rollCalls.map(({ id }) => id);
  const marks = sequence.marks.filter(
    (mark) => mark.personId === personId && rollCallIds.includes(mark.rollCallId)
  );
  const observations = sequence.observations.filter(({ visitorId }) => visitorId === personId);
  const isOrderKnown = [...marks, ...observations].every(({ isClockCorrect }) => isClockCorrect);
  const cancellations = [
    ...marks.filter(({ isSafe }) => !isSafe),
    ...listCheckInTimesMs(visits, id, evacuation).map((timeMs) => ({ timeMs })),
  ];
  const isCancelled = (mark) =>
    cancellations.some(
      ({ timeMs, rollCallId }) =>
        timeMs > mark.timeMs && (isOrderKnown || rollCallId === mark.rollCallId)
    );
  return marks.some((mark) => mark.isSafe && !isCancelled(mark));
}

function expectSafePeopleToHaveValidMarks(sequence, { records: { evacuations, visits } }) {
  const wrongPeople = evacuations.flatMap((evacuation) =>
    evacuation.people.filter(
      ({ id, safeAt }) => safeAt && !hasValidMark(sequence, { evacuation, visitorId: id, visits })
    )
  );

  expect(wrongPeople).toEqual([]);
}

export const rollCallFeature = {
  collections: [{ collection: rollCallCollection }],
  createRecords,
  fetchRecords,
  steps: {
    startRollCall: { weight: 2, runStep: startRollCall },
    toggleMark: { weight: 12, runStep: toggleMark },
    checkInAgain: { weight: 3, runStep: checkInAgain },
    finishRollCall: { weight: 7, runStep: finishRollCall },
  },
  invariants: [
    expectRollCallsToArriveUnderTheirAuthors,
    expectDeviceResultsToEqualServer,
    expectSafePeopleToHaveValidMarks,
  ],
};
