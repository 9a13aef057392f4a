import { screen, waitFor } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { addSiteNote } from '../../dev/sampleData/siteLog';
import { addDeviceUser, enterPin, setPinAndLock } from '../support/pinSteps';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressLabel,
  restoreConnection,
} from '../support/renderApp';
import { renderAtSite, submitClockForm } from '../support/timeClockSteps';

const NOTE_TEXT = 'Key 14 is with the cleaner';
const ORDER_TEXT = 'Lock gate B at 22:00';
const UNREAD_LABEL = '1 new note in the site log';

let fixture;
beforeEach(async () => {
  fixture = await createTestSite();
});

function addOrder() {
  return addSiteNote(fixture.supervisor, ORDER_TEXT, { isPinned: true });
}

function waitUntilNotesMatch(expectedNotes) {
  return waitFor(async () =>
    expect(await listSiteItems(fixture.admin, '/site-notes')).toMatchObject(expectedNotes)
  );
}

async function writeNote() {
  await openMenuEntry('Site log');
  await pressButton('New note');
  await fillFields({ Note: NOTE_TEXT });
  await pressButton('Add note');
  await screen.findByText(/^Note added/);
}

test("Home's row is removed once the note is read", async () => {
  await addSiteNote(fixture.supervisor, NOTE_TEXT);
  await renderAtSite(fixture, fixture.guard);

  await pressButton(UNREAD_LABEL);
  await screen.findByText(NOTE_TEXT);
  await pressButton('Back');

  await screen.findByText(/^Good \w+, Amir$/);
  expect(screen.queryByText(UNREAD_LABEL)).toBeNull();
});

test('a note that is written offline is sent after the reconnection', async () => {
  const services = await renderAtSite(fixture, fixture.guard);
  fixture.server.switches.isOffline = true;
  await writeNote();

  restoreConnection(fixture.server, services);

  await waitUntilNotesMatch([{ text: NOTE_TEXT, authorId: fixture.guard.id }]);
});

test('an unsent note is unread for the next user of the device', async () => {
  await renderAtSite(fixture, fixture.guard);
  await addDeviceUser(fixture.supervisor);
  fixture.server.switches.isOffline = true;
  await writeNote();
  await pressButton('Back');

  await setPinAndLock();
  await pressLabel('Amir');
  await enterPin('Amir Rahman, enter your PIN');

  expect(await screen.findByText(UNREAD_LABEL)).toBeOnTheScreen();
});

test('a clock-in opens the unread notes', async () => {
  await addSiteNote(fixture.supervisor, NOTE_TEXT);
  await renderAtSite(fixture, fixture.guard);

  await submitClockForm('Clock in');

  expect(await screen.findByText(NOTE_TEXT)).toBeOnTheScreen();
});

test("a colleague who clocks in by PIN acknowledges under the colleague's name", async () => {
  await addOrder();
  await renderAtSite(fixture, fixture.guard);
  await addDeviceUser(fixture.supervisor);
  await pressButton('Colleague clocking in or out');
  await enterPin('Amir Rahman, enter your PIN');
  await pressButton('Take selfie');
  await pressButton('Clock in');

  await pressButton('Acknowledge');

  await waitUntilNotesMatch([{ acknowledgements: [{ userId: fixture.guard.id }] }]);
});

test('an order that is reworded during an offline acknowledgement asks again', async () => {
  const { id } = await addOrder();
  const services = await renderAtSite(fixture, fixture.guard);
  await pressButton('1 standing order to acknowledge');
  fixture.server.switches.isOffline = true;
  await pressButton('Acknowledge');
  await screen.findByText(/^Acknowledged .* waiting to send$/);
  await fixture.supervisor.patch(`/site-notes/${id}`, { text: 'Lock gate B at 21:00' });

  restoreConnection(fixture.server, services);

  await waitUntilNotesMatch([{ revision: 2, acknowledgements: [{ revision: 1 }] }]);
  expect(await screen.findByText(/^This order has changed/)).toBeOnTheScreen();
});

test("a supervisor pins a guard's note", async () => {
  await addSiteNote(fixture.guard, NOTE_TEXT);
  await renderAtSite(fixture, fixture.supervisor);
  await pressButton(UNREAD_LABEL);

  await pressButton('Edit note');
  await pressLabel('Pin as a standing order');
  await pressButton('Save note');

  expect(await screen.findByText('0 of 3 acknowledged')).toBeOnTheScreen();
});

test('a supervisor sees who has acknowledged an order', async () => {
  await fixture.guard.post(`/site-notes/${(await addOrder()).id}/acknowledge`, {});
  await renderAtSite(fixture, fixture.supervisor);
  await openMenuEntry('Site log');

  await pressButton('1 of 3 acknowledged');

  expect(await screen.findByText(/^Acknowledged /)).toBeOnTheScreen();
  expect(screen.getAllByText('Not yet acknowledged')).toHaveLength(2);
});
