import { FAULTS } from '../../support/faultProxy';
import { getUser } from '../simulatedSite';

/** A clock change of a year expires a PIN. A connection renews it, and the queue stays unsent. */
export async function unlockDevice(device, user) {
  try {
    await device.unlockSession(user);
  } catch (error) {
    if (!error.message.startsWith('This PIN has expired')) throw error;
    device.failQueuedWrites(FAULTS.lostRequest);
    await device.syncWithServer();
    await device.unlockSession(user);
  }
  // A session change starts a sync, which must end before the next step.
  await device.syncWithServer();
}

function getLockedUser(device) {
  return device.stores.session.getState().lockedSessions[0]?.user;
}

async function addSecondGuard({ guards, devices }, device) {
  const activeIds = devices.map((other) => getUser(other).id);
  device.failQueuedWrites(FAULTS.lostRequest);
  await device.lockSession();
  await device.signIn(guards.find((guard) => !activeIds.includes(guard.id)));
}

/** The supervisor's device keeps one user. With two, a timer would lock it after a clock change. */
async function switchUserWithPin(sequence, { device }) {
  if (getUser(device).role !== 'guard') return;
  if (!getLockedUser(device)) await addSecondGuard(sequence, device);
  const nextUser = getLockedUser(device);
  await device.lockSession();
  await unlockDevice(device, nextUser);
}

/** The roll call and alert features check the authors of their own records. */
function expectVisitsToNameTheirAuthors(sequence, { records }) {
  const { observations, visitorIds } = sequence;
  const storedObservations = records.visits
    .filter(({ visitorId }) => visitorIds.includes(visitorId))
    .map((visit) => ({ ...visit, visitorId: sequence.getPersonId(visit.visitorId) }))
    .flatMap(({ visitorId, checkInBy, checkOutBy }) => [
      { kind: 'arrival', visitorId, userId: checkInBy },
      { kind: 'departure', visitorId, userId: checkOutBy },
    ])
    .filter(({ userId }) => userId);

  for (const stored of storedObservations) {
    expect(observations).toContainEqual(expect.objectContaining(stored));
  }
}

export const handoverFeature = {
  steps: { switchUserWithPin: { weight: 4, runStep: switchUserWithPin } },
  invariants: [expectVisitsToNameTheirAuthors],
};
