import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '../support/fakeLocation';
import {
  createFakeSite,
  fillFields,
  openSetting,
  pressButton,
  renderSignedIn,
} from '../support/renderApp';

const POSITION = { lat: -33.8568, lng: 151.2153 };

async function openGeofence(position = POSITION) {
  const { server, site, supervisor } = await createFakeSite();
  const location = createFakeLocation(position);
  const { permissions } = await renderSignedIn(server, supervisor, { location });
  await openSetting('Geofence');
  return { permissions, fetchSite: () => supervisor.get(`/sites/${site.id}`) };
}

async function saveGeofence() {
  await pressButton('Save geofence');
  await screen.findByText('Geofence saved');
}

test('saves the current location as the centre', async () => {
  const { fetchSite } = await openGeofence();
  await pressButton('Use my current location');
  await screen.findByText('Location found, accurate to 10 m');

  await saveGeofence();

  expect(await fetchSite()).toMatchObject({ geofenceLat: -33.8568, geofenceLng: 151.2153 });
});

test('accepts a decimal comma, a typographic minus and a degree sign', async () => {
  const { fetchSite } = await openGeofence();
  await fillFields({ Latitude: ' −33,8568 ', Longitude: '151.2153°', 'Radius in metres': '50' });

  await saveGeofence();

  expect(await fetchSite()).toMatchObject({
    geofenceLat: -33.8568,
    geofenceLng: 151.2153,
    geofenceRadiusM: 50,
  });
});

test.each([
  ['Latitude', '', 'Enter a latitude from -90 to 90'],
  ['Longitude', '181', 'Enter a longitude from -180 to 180'],
  ['Radius in metres', '49', 'Enter a radius from 50 to 2000 m'],
])('rejects %s "%s"', async (label, value, message) => {
  await openGeofence();
  await fillFields({ [label]: value });

  await pressButton('Save geofence');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  [null, /^No location found/],
  [{ ...POSITION, accuracyM: 2000 }, /^Your location is too approximate/],
])('does not change the centre when the position is %j', async (position, message) => {
  await openGeofence(position);

  await pressButton('Use my current location');

  await screen.findByText(message);
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('3.1579');
});

test('links to the settings when location is denied', async () => {
  const { permissions } = await openGeofence();
  permissions.deniedNames.add('location');
  await pressButton('Use my current location');

  await pressButton('Open settings');

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});
