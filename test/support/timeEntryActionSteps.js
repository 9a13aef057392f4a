import { randomUUID } from 'node:crypto';

import { buildPosition } from '../../dev/sampleData/timeEntryBuilders';
import { buildCreateTimeEntryAction } from '../../offline/timeEntryActions';

/** Clocks `author` in at the centre of the selected site. The default is the active user. */
export function submitClockIn(device, author) {
  const site = device.stores.session.getSite();
  const body = { kind: 'in', at: device.getTimestamp(), ...buildPosition(site) };
  return device.submitAction({ ...buildCreateTimeEntryAction(randomUUID(), body), author });
}
