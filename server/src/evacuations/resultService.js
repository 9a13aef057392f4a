import {
  countRollCallPeople,
  groupIntoEvacuations,
  mergeEntries,
} from '@gatebook/domain/rollCalls';

import { requireSiteRecord } from '../http/authorization.js';
import { buildPage } from '../http/pagination.js';
import * as queries from './queries.js';

/** Returns the evacuations without their people. One that has no roll call left is omitted. */
export async function loadEvacuations(db, ids) {
  return groupIntoEvacuations(await queries.selectEvacuationRollCalls(db, ids), new Date());
}

async function loadPeople(db, evacuation) {
  return mergeEntries(await queries.selectEntries(db, evacuation));
}

async function countPeople(db, evacuation) {
  return countRollCallPeople(await loadPeople(db, evacuation));
}

export async function requireEvacuation(db, user, requestedId) {
  const { id } = requireSiteRecord(user, await queries.findEvacuation(db, requestedId));
  const [evacuation] = await loadEvacuations(db, [id]);
  return requireSiteRecord(user, evacuation);
}

export async function getEvacuation(db, user, id) {
  const evacuation = await requireEvacuation(db, user, id);
  const people = await loadPeople(db, evacuation);
  people.sort((first, second) => first.fullName.localeCompare(second.fullName));
  return { ...evacuation, ...countRollCallPeople(people), people };
}

export async function listEvacuations(db, query) {
  const starts = await queries.selectEvacuationStarts(db, query);
  const page = buildPage(starts, query.limit, ({ startedAt, id }) => ({
    timestamp: startedAt,
    id,
  }));
  const ids = page.items.map(({ id }) => id);
  const items = [];
  for (const evacuation of await loadEvacuations(db, ids)) {
    items.push({ ...evacuation, ...(await countPeople(db, evacuation)) });
  }
  items.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
  return { ...page, items };
}

/** Returns the times and counts of the evacuations that started in `[startAt, endAt)`. */
export async function loadEvacuationsInPeriod(db, scope) {
  const rollCalls = await queries.selectRollCallsInPeriod(db, scope);
  const results = [];
  for (const evacuation of groupIntoEvacuations(rollCalls, new Date())) {
    if (evacuation.startedAt < scope.startAt || evacuation.startedAt >= scope.endAt) continue;
    const { startedAt, endedAt } = evacuation;
    results.push({ startedAt, endedAt, ...(await countPeople(db, evacuation)) });
  }
  return results;
}

async function loadEntries(db, evacuations, entryIds) {
  const entryLists = [];
  for (const evacuation of evacuations) {
    entryLists.push(await queries.selectEntries(db, evacuation, entryIds));
  }
  return entryLists.flat();
}

export async function loadEntriesInPeriod(db, scope) {
  const rollCalls = await queries.selectRollCallsInPeriod(db, scope);
  return loadEntries(db, groupIntoEvacuations(rollCalls, new Date()));
}

export async function loadEntriesByIds(db, siteId, entryIds) {
  const evacuationIds = await queries.selectEntryEvacuationIds(db, siteId, entryIds);
  return loadEntries(db, await loadEvacuations(db, evacuationIds), entryIds);
}
