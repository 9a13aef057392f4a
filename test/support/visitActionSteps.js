import { buildEdit } from '@gatebook/domain/edits';
import { randomUUID } from 'node:crypto';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import {
  buildCheckInAction,
  buildCheckOutAction,
  buildCreateVisitAction,
} from '../../offline/visitActions';

export function buildWalkInAction(device, fullName, fields) {
  const { siteId, visitor, ...body } = buildWalkIn({}, fullName, {
    checkInAt: device.getTimestamp(),
    ...fields,
  });
  return buildCreateVisitAction(randomUUID(), {
    ...body,
    visitor: { id: randomUUID(), ...visitor },
  });
}

export function submitWalkIn(device, fullName, fields) {
  return device.submitAction(buildWalkInAction(device, fullName, fields));
}

/** @param fields The values of the Check in form. */
export function submitCheckIn(device, booking, fields = {}) {
  const body = { ...buildEdit(booking, fields), checkInAt: device.getTimestamp() };
  return device.submitAction(buildCheckInAction(booking, body));
}

export function submitCheckOut(device, visit) {
  return device.submitAction(buildCheckOutAction(visit, device.getTimestamp(), null));
}

export function listServerVisits(user, filter) {
  return listSiteItems(user, '/visits', filter);
}

export async function listReviewCauses(supervisor) {
  const { items } = await supervisor.get('/review-items');
  return items.flatMap((item) => item.causes);
}
