import { canCorrectVisit } from '@gatebook/domain/visits';

import { listVisits } from './visits';
import { correctVisit } from '../../../api/visits';
import { sharedServer } from '../../support/testServers';
import { createUserClient } from '../../support/userClient';
import { isConfirmed } from '../Sequence';
import { getUser } from '../simulatedSite';

/** The form shows the device's record, which can be outdated. Its request needs a connection. */
async function correctVehicle(sequence, { device, pickRecord }) {
  const isCorrectable = (visit) => canCorrectVisit(getUser(device), visit);
  const visit = pickRecord(listVisits(sequence, device, isCorrectable));
  if (!visit) return;
  const vehicle = { plate: `CR ${sequence.getNextNumber()}`, type: 'car', colour: null };
  const correction = { ...sequence.buildEdit(device, visit, { vehicle }), reason: 'Misread plate' };
  const client = createUserClient(sharedServer, sequence.supervisor);
  await isConfirmed(correctVisit(client, visit.id, correction));
}

export const visitCorrectionFeature = {
  steps: { correctVehicle: { weight: 2, runStep: correctVehicle } },
};
