import { alertFeature } from './alerts';
import { deviceFeature } from './devices';
import { duplicateVisitorFeature } from './duplicateVisitors';
import { feeCollectionFeature } from './feeCollections';
import { guardDutyFeature } from './guardDuty';
import { handoverFeature } from './handovers';
import { incidentFeature } from './incidents';
import { parkingRuleFeature } from './parkingRules';
import { recurringPassFeature } from './recurringPasses';
import { rollCallFeature } from './rollCalls';
import { visitCorrectionFeature } from './visitCorrections';
import { visitFeature } from './visits';

/**
 * One user's action or one fault. It does nothing when `device` shows no record that it applies to.
 *
 * @typedef {object} Step
 * @property {number} weight Its frequency, relative to the other steps of all features.
 * @property {(sequence, choices: {device, pickRecord, pickOption}) => Promise<void>} runStep Each
 *   `pick…(items)` returns a seeded choice, or undefined for an empty array.
 */

/**
 * What a feature adds to the simulation. Only `steps` is required.
 *
 * @typedef {object} Feature
 * @property {Record<string, Step>} steps
 * @property {(sequence) => Promise<void>} [createRecords] Runs before each sequence. The site still
 *   has the records of earlier ones.
 * @property {{collection, isInWorkingSet?}[]} [collections] Compared between devices and server.
 * @property {(simulatedSite) => Promise<object>} [fetchRecords] The server's other records that its
 *   invariants read, by name.
 * @property {string[]} [typedFieldNames] The fields that its steps pass to `sequence.buildEdit`.
 * @property {((sequence, serverState) => void)[]} [invariants]
 */

/** @type {Feature[]} */
export const FEATURES = [
  deviceFeature,
  visitFeature,
  visitCorrectionFeature,
  duplicateVisitorFeature,
  recurringPassFeature,
  incidentFeature,
  parkingRuleFeature,
  feeCollectionFeature,
  handoverFeature,
  alertFeature,
  rollCallFeature,
  guardDutyFeature,
];
