import { createSite, createUser, getSuccessBody } from '../fixtures.js';
import { openApiDocument } from '../openApiAssertions.js';
import { accountRequests } from './accountRequests.js';
import { alertRequests } from './alertRequests.js';
import { feeCollectionRequests } from './feeCollectionRequests.js';
import { hostRequests } from './hostRequests.js';
import { importRequests } from './importRequests.js';
import { incidentRequests } from './incidentRequests.js';
import { patrolRequests } from './patrolRequests.js';
import { recurringPassRequests } from './recurringPassRequests.js';
import { reportRequests } from './reportRequests.js';
import { rollCallRequests } from './rollCallRequests.js';
import { siteLogRequests } from './siteLogRequests.js';
import { siteRequests } from './siteRequests.js';
import { timeClockRequests } from './timeClockRequests.js';
import { videoRequests } from './videoRequests.js';
import { visitRequests } from './visitRequests.js';
import { watchlistRequests } from './watchlistRequests.js';

/**
 * A request's name is its operationId, optionally followed by a variant in parentheses. Its builder
 * takes `{site, guard, supervisor, admin}`, creates the records that the request needs, and returns
 * `{params, query, body, file}`. `guard` owns each record that has an owner.
 */
const REQUEST_BUILDERS = {
  ...accountRequests,
  ...siteRequests,
  ...visitRequests,
  ...hostRequests,
  ...feeCollectionRequests,
  ...recurringPassRequests,
  ...watchlistRequests,
  ...importRequests,
  ...patrolRequests,
  ...timeClockRequests,
  ...incidentRequests,
  ...siteLogRequests,
  ...alertRequests,
  ...rollCallRequests,
  ...reportRequests,
  ...videoRequests,
};

export const REQUEST_NAMES = Object.keys(REQUEST_BUILDERS);

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path }))
);

export function getOperation(requestName) {
  const [operationId] = requestName.split(' ');
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`Unknown operationId: "${operationId}"`);
  return operation;
}

export async function buildValidRequest(requestName, staff) {
  const { method, path } = getOperation(requestName);
  return { method, path, ...(await REQUEST_BUILDERS[requestName](staff)) };
}

export function sendRequest(client, { method, path, params, query = {}, body, file }) {
  const url = path.replace(/\{(\w+)\}/g, (_placeholder, name) => params[name]);
  const request = client[method](url).query(query);
  return file ? request.field(body).attach('file', file, 'upload') : request.send(body);
}

/** Returns one admin as `guard`, `supervisor` and `admin`, authorized for every valid request. */
export async function createAdminStaff(existingSite) {
  const site = existingSite ?? (await createSite());
  const admin = await createUser('admin', [site]);
  return { site, guard: admin, supervisor: admin, admin };
}

export async function runValidRequest(requestName, staff, sender = staff.admin) {
  return getSuccessBody(sendRequest(sender, await buildValidRequest(requestName, staff)));
}

/** Creates every record type at `site`, by sending each POST request as a new admin. */
export async function populateSite(site) {
  for (const requestName of REQUEST_NAMES) {
    if (getOperation(requestName).method !== 'post') continue;
    await runValidRequest(requestName, await createAdminStaff(site));
  }
}
