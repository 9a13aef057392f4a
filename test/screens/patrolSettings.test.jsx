import { screen, waitFor } from '@testing-library/react-native';

import { createRouteWithCheckpoints } from '../../dev/sampleData/patrolBuilders';
import {
  createTestSite,
  fillFields,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { createScannerServices, scanQrCode } from '../support/scannerServices';

let fixture;
let route;
let services;
beforeEach(async () => {
  fixture = await createTestSite();
  route = await createRouteWithCheckpoints(fixture);
  services = await renderSignedIn(fixture.server, fixture.supervisor, createScannerServices());
});

async function openMainGate() {
  await openSetting('Checkpoints');
  await pressLabel(/^Main gate/);
}

async function fillNewCheckpoint() {
  await openSetting('Checkpoints');
  await pressButton('New checkpoint');
  await fillFields({ Name: 'Pump house' });
}

async function openRouteForm() {
  await openSetting('Patrol routes');
  await pressLabel(/^Night perimeter/);
}

/** Saves the route form, and returns the checkpoint names that the server then has. */
async function saveRoute() {
  await pressButton('Save route');
  await screen.findByText('New route');
  const { checkpoints } = await fixture.supervisor.get(`/routes/${route.id}`);
  return checkpoints.map((checkpoint) => checkpoint.name);
}

function getLabelNames(html) {
  return [...html.matchAll(/<h2[^>]*>(.*)<\/h2>/g)].map(([, name]) => name);
}

describe('checkpoints', () => {
  test('a saved checkpoint appears in the list', async () => {
    await fillNewCheckpoint();

    await pressButton('Save checkpoint');

    expect(await screen.findByLabelText('Pump house, Not on a route')).toBeOnTheScreen();
  });

  test('saving offline shows a connection error', async () => {
    await fillNewCheckpoint();
    fixture.server.switches.isOffline = true;

    await pressButton('Save checkpoint');

    expect(await screen.findByText(/^No answer from the server/)).toBeOnTheScreen();
  });

  test('scanning an existing label fills the QR value and preserves the name', async () => {
    await fillNewCheckpoint();

    await pressButton('Scan an existing label');
    await scanQrCode('LEGACY-0042');

    expect(await screen.findByDisplayValue('LEGACY-0042')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pump house');
  });

  test('a rename shows on the label', async () => {
    await openMainGate();
    await pressButton('Edit checkpoint');
    await fillFields({ Name: 'North gate' });

    await pressButton('Save checkpoint');

    expect(await screen.findByLabelText('QR code of North gate')).toBeOnTheScreen();
  });

  test('an edited QR value is saved after a confirmation', async () => {
    await openMainGate();
    await pressButton('Edit checkpoint');
    await fillFields({ 'QR value': 'LEGACY-0042' });

    await pressButton('Save checkpoint');
    await pressDialogButton('Replace this QR code?', 'Replace');

    expect(await screen.findByText('LEGACY-0042')).toBeOnTheScreen();
  });

  test('Replace QR code removes the old value', async () => {
    await openMainGate();
    await screen.findByText(route.qrValues[0]);

    await pressButton('Replace QR code');
    await pressDialogButton('Replace this QR code?', 'Replace');

    await screen.findByText('QR code replaced. Print the new label.');
    expect(screen.queryByText(route.qrValues[0])).toBeNull();
  });

  test('deleting one that is on a route shows an error with the route name', async () => {
    await openMainGate();

    await pressButton('Delete checkpoint');
    await pressDialogButton('Delete this checkpoint?', 'Delete');

    expect(
      await screen.findByText('Remove this checkpoint from "Night perimeter" first')
    ).toBeOnTheScreen();
  });

  test('a deleted checkpoint is removed from the list', async () => {
    await fixture.supervisor.delete(`/routes/${route.id}`);
    await openMainGate();

    await pressButton('Delete checkpoint');
    await pressDialogButton('Delete this checkpoint?', 'Delete');

    await screen.findByText('Roof door');
    expect(screen.queryByText('Main gate')).toBeNull();
  });

  test('Print label prints only that checkpoint', async () => {
    const { printHtml } = services.printing;
    await openMainGate();

    await pressButton('Print label');

    await waitFor(() => expect(printHtml).toHaveBeenCalled());
    expect(getLabelNames(printHtml.mock.lastCall[0].html)).toEqual(['Main gate']);
  });

  test('Share all shares a PDF of every label', async () => {
    const { sharePdf } = services.printing;
    await openSetting('Checkpoints');

    await pressButton('Share all');

    await waitFor(() => expect(sharePdf).toHaveBeenCalled());
    const [{ html }] = sharePdf.mock.lastCall;
    expect(getLabelNames(html)).toEqual(['Loading dock', 'Main gate', 'Roof door']);
  });
});

describe('routes', () => {
  test('a saved route appears in the list', async () => {
    await openSetting('Patrol routes');
    await pressButton('New route');
    await fillFields({ Name: 'Roof check', 'Maximum minutes': '90' });
    await pressButton('Add Roof door');

    await pressButton('Save route');

    expect(await screen.findByLabelText('Roof check, 1 checkpoint, 1 h 30 min')).toBeOnTheScreen();
  });

  test('a route requires a checkpoint', async () => {
    await openSetting('Patrol routes');
    await pressButton('New route');

    await pressButton('Save route');

    expect(await screen.findByText('Add at least one checkpoint')).toBeOnTheScreen();
  });

  test('an unparsable duration shows an error beside its field', async () => {
    await openRouteForm();
    await fillFields({ 'Maximum minutes': 'half an hour' });

    await pressButton('Save route');

    expect(await screen.findByHintText('Enter 1 to 1440 minutes')).toHaveDisplayValue(
      'half an hour'
    );
  });

  test('a checkpoint moves up', async () => {
    await openRouteForm();

    await pressButton('Move Roof door up');

    expect(await saveRoute()).toEqual(['Main gate', 'Roof door', 'Loading dock']);
  });

  test('the last checkpoint is removed', async () => {
    await openRouteForm();

    await pressButton('Remove Roof door');

    expect(await saveRoute()).toEqual(['Main gate', 'Loading dock']);
  });

  test('a deleted route is removed from the list', async () => {
    await openRouteForm();

    await pressButton('Delete route');
    await pressDialogButton('Delete this route?', 'Delete');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });
});
