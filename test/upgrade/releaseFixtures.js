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
