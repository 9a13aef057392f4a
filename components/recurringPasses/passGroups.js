import { groupByKey } from '@gatebook/domain/grouping';
import { normalizeName } from '@gatebook/domain/names';
import { findPassProblem } from '@gatebook/domain/recurringPasses';

import { compareAscending } from '../../utils/comparators';
import { removeDuplicates } from '../../utils/duplicates';

/**
 * The passes that share a `groupName`. A group is not a stored record.
 *
 * @typedef {object} PassGroup
 * @property {string} id The normalized name.
 * @property {string} name
 * @property {object[]} passes By descending `lastDate`.
 */

export const compareHolderNames = compareAscending((pass) => normalizeName(pass.visitor.fullName));

/**
 * @param passes By descending `lastDate`.
 * @returns {PassGroup[]}
 */
export function listPassGroups(passes) {
  const groupedPasses = passes.filter((pass) => pass.groupName);
  const passesByGroupId = groupByKey(groupedPasses, (pass) => normalizeName(pass.groupName));
  return [...passesByGroupId].map(([id, groupPasses]) => ({
    id,
    name: groupPasses[0].groupName,
    passes: groupPasses,
  }));
}

export function filterGroupsByName(groups, groupName) {
  return groups.filter(({ id }) => id === normalizeName(groupName));
}

/** The people of the group of `newPass` whose unrevoked pass overlaps its dates. */
export function listMemberNames(groups, newPass) {
  return filterGroupsByName(groups, newPass.groupName)
    .flatMap((group) => group.passes)
    .filter((pass) => !pass.revokedAt)
    .filter((pass) => pass.firstDate <= newPass.lastDate && pass.lastDate >= newPass.firstDate)
    .map((pass) => pass.visitor.fullName);
}

/**
 * The passes that a command on the whole group changes: the unexpired ones, or else those that
 * expired last. An extension therefore does not readmit someone whose pass ended earlier.
 */
export function listCurrentPasses(group, today) {
  const passes = group.passes.filter((pass) => !pass.revokedAt);
  return passes.filter(({ lastDate }) => lastDate >= today || lastDate === passes[0].lastDate);
}

/** The pass whose host and dates are shown as the group's. */
export function getLeadingPass(group, today) {
  const validPass = group.passes.find((pass) => !findPassProblem(pass, today));
  return validPass ?? listCurrentPasses(group, today)[0] ?? group.passes[0];
}

/** Prefers a pass that is valid `today`, and returns those first. */
export function selectOnePassPerHolder(passes, today) {
  const validPasses = passes.filter((pass) => !findPassProblem(pass, today));
  return removeDuplicates([...validPasses, ...passes], (pass) => pass.visitorId);
}

/**
 * Returns one pass for each person of `group`, by what the gate can do with them today.
 *
 * @param {Map<string, object>} onSiteVisits By visitor ID.
 */
export function classifyMembers(group, onSiteVisits, today) {
  const isValid = (pass) => !findPassProblem(pass, today);
  const passes = selectOnePassPerHolder(group.passes, today).sort(compareHolderNames);
  const offSitePasses = passes.filter((pass) => !onSiteVisits.has(pass.visitorId));
  return {
    onSite: passes.filter((pass) => onSiteVisits.has(pass.visitorId)),
    expected: offSitePasses.filter(isValid),
    invalid: offSitePasses.filter((pass) => !isValid(pass)),
  };
}

/** Summarizes the groups with a pass that is valid `today` or on which someone is still on site. */
export function listTodaysGroups(groups, onSiteVisits, today) {
  function isInUse(pass) {
    const visit = onSiteVisits.get(pass.visitorId);
    return visit?.recurringPassId === pass.id || !findPassProblem(pass, today);
  }

  function summarizeGroup(group) {
    const { onSite, expected } = classifyMembers(group, onSiteVisits, today);
    const { hostName, arrivalTime } = getLeadingPass(group, today);
    const counts = { onSiteCount: onSite.length, memberCount: onSite.length + expected.length };
    return { ...group, ...counts, hostName, arrivalTime };
  }

  return groups.filter((group) => group.passes.some(isInUse)).map(summarizeGroup);
}
