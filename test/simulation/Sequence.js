import { buildEdit, getFieldValue, listChangedPaths } from '@gatebook/domain/edits';
import { randomUUID } from 'node:crypto';

import { getUser } from './simulatedSite';

// The Date header has whole seconds, so a corrected clock keeps an error that could reorder steps.
const MAX_ROUNDING_ERROR_MS = 60_000;

/** What the users did and saw during one plan. A feature adds its own fields in `createRecords`. */
export class Sequence {
  /** `{userId, fieldName, seenValue, newValue}` for each field that a user has changed in a form. */
  typedValues = [];
  /** The first visitor ID of a person, by each of their other visitor IDs. */
  personIdByDuplicateId = {};
  /** Distinguishes this sequence's visitors from same-name visitors of earlier sequences. */
  nameSuffix = randomUUID().slice(0, 8);
  timeMs = 0;
  lastNumber = 0;

  constructor({ site, supervisor, guards, devices }) {
    Object.assign(this, { site, supervisor, guards, devices });
  }

  /** Makes a typed value unique, so that the audit log shows who typed it. */
  getNextNumber() {
    this.lastNumber += 1;
    return this.lastNumber;
  }

  getPersonId(visitorId) {
    return this.personIdByDuplicateId[visitorId] ?? visitorId;
  }

  getClockErrorMs(device) {
    return Date.parse(device.getTimestamp()) - this.timeMs;
  }

  /** Gives the next step a later time than the previous one, on every device. */
  advanceClocks() {
    this.timeMs = Math.max(Date.now(), this.timeMs + 1);
    for (const device of this.devices) {
      device.clock.timeMs = this.timeMs;
      const errorMs = this.getClockErrorMs(device);
      if (Math.abs(errorMs) <= MAX_ROUNDING_ERROR_MS) device.clock.offsetMs -= errorMs;
    }
  }

  /** Returns the request body of a form that showed `record` and was submitted with `fields`. */
  buildEdit(device, record, fields) {
    for (const path of listChangedPaths(record, fields)) {
      this.typedValues.push({
        userId: getUser(device).id,
        fieldName: path.split('.').at(-1),
        seenValue: getFieldValue(record, path),
        newValue: getFieldValue(fields, path),
      });
    }
    return buildEdit(record, fields);
  }
}

/** Resolves with false when the server rejects `submission` while its form is still open. */
export async function isConfirmed(submission) {
  try {
    await submission;
    return true;
  } catch (error) {
    if (!error.isRejection || error.code === 'invalid_input') throw error;
    return false;
  }
}
