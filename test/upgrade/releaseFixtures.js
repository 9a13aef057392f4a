import { readFileSync } from 'node:fs';

const FIXTURE_DIRECTORY = 'dev/releaseFixtures/f479c13';

export function readTextFixture(fileName) {
  return readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8');
}

export function readJsonFixture(fileName) {
  return JSON.parse(readTextFixture(fileName));
}

/** The format of auditEventsAfterSync.json: each `recordId` with its sorted actions and actors. */
export function groupAuditEvents(auditEntries) {
  const eventsByRecordId = {};
  for (const { recordId, recordType, action, actorName } of auditEntries) {
    const event = `${recordType} ${action} by ${actorName}`;
    eventsByRecordId[recordId] = [...(eventsByRecordId[recordId] ?? []), event].sort();
  }
  return eventsByRecordId;
}

/** A queued edit that makes its incident critical, so the server rejects its photo removal. */
export function findRejectedRemoval() {
  const { committedActionIds } = readJsonFixture('manifest.json');
  return Object.entries(readJsonFixture('asyncStorage.json'))
    .filter(([key]) => key.startsWith('queue/'))
    .map(([, action]) => action)
    .filter(({ id }) => !committedActionIds.includes(id))
    .find(({ payload }) => payload.removedPhotoPaths?.length > 0);
}

/** The release's audit events after its queue is sent, without that of `findRejectedRemoval`. */
export function readExpectedAuditEvents() {
  const events = readJsonFixture('auditEventsAfterSync.json');
  const { recordId } = findRejectedRemoval();
  events[recordId] = events[recordId].filter((event) => !event.includes('remove_photo'));
  return events;
}
