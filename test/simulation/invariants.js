import { isSameValue } from '@gatebook/domain/edits';

import { FEATURES } from './features';

const COLLECTIONS = FEATURES.flatMap((feature) => feature.collections ?? []);
const TYPED_FIELD_NAMES = FEATURES.flatMap((feature) => feature.typedFieldNames ?? []);

/** A device may lack a record that is outside the working set. */
function listDifferences(device, serverRecords, { collection, isInWorkingSet = () => true }) {
  const deviceRecords = device.getVisibleRecords(collection);
  const requiredRecords = [...deviceRecords, ...serverRecords.filter(isInWorkingSet)];
  return [...new Set(requiredRecords.map((record) => record.id))]
    .map((id) => ({
      deviceRecord: deviceRecords.find((record) => record.id === id),
      serverRecord: serverRecords.find((record) => record.id === id),
    }))
    .filter(({ deviceRecord, serverRecord }) => !isSameValue(deviceRecord, serverRecord));
}

export function expectDevicesToEqualServer({ devices }, { records }) {
  for (const device of devices) {
    const differences = COLLECTIONS.flatMap((entry) =>
      listDifferences(device, records[entry.collection.name], entry)
    );

    expect(device.getActions().filter((action) => action.status === 'pending')).toEqual([]);
    expect(differences).toEqual([]);
  }
}

function listReplacedValues(entry) {
  const { actorId, oldValues, newValues } = entry;
  if (!oldValues || !newValues) return [];
  return TYPED_FIELD_NAMES.filter((fieldName) => oldValues[fieldName]).map((fieldName) => ({
    entry,
    actorId,
    fieldName,
    oldValue: oldValues[fieldName],
    newValue: newValues[fieldName],
  }));
}

/** A check-in flags its own visit, and a walk-in the visit of the visitor whom it changed. */
function isFlaggedObservation({ id, actorId, recordId }, auditEntries) {
  return auditEntries.some(
    (other) =>
      other.actorId === actorId &&
      (other.id === id || other.newValues?.visitorId === recordId) &&
      other.newValues.flags?.includes('replaced_edit')
  );
}

/**
 * Whoever replaced a value typed the new one, and had the old one on their screen. An observation is
 * never rejected, so its typed value may replace an unseen one. That one does not count as lost if
 * the visit is flagged `replaced_edit`: a supervisor is told, and the audit log keeps the value.
 */
export function expectNoUnseenValueToBeLost({ typedValues }, { auditEntries }) {
  function isLost({ entry, actorId, fieldName, oldValue, newValue }) {
    return !typedValues.some(
      (typed) =>
        typed.userId === actorId &&
        typed.fieldName === fieldName &&
        isSameValue(typed.newValue, newValue) &&
        (isSameValue(typed.seenValue, oldValue) || isFlaggedObservation(entry, auditEntries))
    );
  }

  const lostValues = auditEntries.flatMap(listReplacedValues).filter(isLost);

  expect(lostValues).toEqual([]);
}
