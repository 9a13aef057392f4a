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

export function submitCheckIn(device, booking) {
  return device.submitAction(buildCheckInAction(booking, { checkInAt: device.getTimestamp() }));
}

export function submitCheckOut(device, visit) {
  return device.submitAction(buildCheckOutAction(visit, device.getTimestamp(), null));
}

export function listServerVisits(user, filter) {
  return listSiteItems(user, '/visits', filter);
}
