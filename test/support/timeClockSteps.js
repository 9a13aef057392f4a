import { useEffect, useImperativeHandle } from 'react';

import { createFakeLocation } from './fakeLocation';
import { pressButton, renderSignedIn } from './renderApp';
import { buildPosition } from '../../dev/sampleData/timeEntryBuilders';

function FakeCameraView({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => 'file:///cache/selfie.jpg' }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

/** Signs in on a device at the site's centre that has a working camera. Returns the services. */
export function renderAtSite({ server, site }, user, extraServices) {
  return renderSignedIn(server, user, {
    location: createFakeLocation(buildPosition(site)),
    selfieCamera: { CameraView: FakeCameraView },
    ...extraServices,
  });
}

/** From Home. @param {'Clock in' | 'Clock out'} buttonName */
export async function takeSelfie(buttonName) {
  await pressButton(buttonName);
  await pressButton('Take selfie');
}

export async function submitClock(buttonName) {
  await takeSelfie(buttonName);
  await pressButton(buttonName);
}

export function listStoredEntries(server) {
  return [...server.tables.timeEntries.values()];
}
