import { useEffect, useImperativeHandle } from 'react';

import { createFakeLocation } from './fakeLocation';
import { createTestSite, fillFields, pressButton, renderSignedIn } from './renderApp';
import { waitUntil } from './waitUntil';
import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildPosition, buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';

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

export async function renderGuard({ isOnShift = false, extraServices } = {}) {
  const fixture = await createTestSite();
  const { site, guard } = fixture;
  if (isOnShift) await guard.post('/time-entries', buildTimeEntry(site, 'in'));
  return { ...fixture, services: await renderAtSite(fixture, guard, extraServices) };
}

export async function submitReason(buttonName) {
  await fillFields({ 'Override reason': 'Escorting a delivery' });
  await pressButton(buttonName);
}

/** From Home. @param {'Clock in' | 'Clock out'} buttonName */
export async function takeSelfie(buttonName) {
  await pressButton(buttonName);
  await pressButton('Take selfie');
}

export async function submitClockForm(buttonName) {
  await takeSelfie(buttonName);
  await pressButton(buttonName);
}

/** The time entries that `user` can read on the server, oldest first. */
export async function listServerEntries(user) {
  return (await listSiteItems(user, '/time-entries')).reverse();
}

export function waitUntilSelfieIsUploaded(user) {
  return waitUntil(async () => (await listServerEntries(user)).at(-1)?.photoPath);
}
